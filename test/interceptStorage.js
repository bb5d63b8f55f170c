import mapValues from 'lodash/mapValues';

/**
 * Returns `services` with every file and database call routed through `intercept(call)`, which returns
 * the call's promise. `call` is `{methodName, args, runMethod}`; `runMethod(...args)` performs it.
 */
export function interceptStorage(services, intercept) {
  const wrapMethods = target =>
    mapValues(target, (value, methodName) =>
      typeof value === 'function'
        ? (...args) => intercept({methodName, args, runMethod: value})
        : value,
    );
  return {
    ...services,
    fileSystem: wrapMethods(services.fileSystem),
    databases: {
      ...services.databases,
      openDatabase: name => wrapMethods(services.databases.openDatabase(name)),
    },
  };
}

/** Returns `{services, interceptNextCall}`. `interceptNextCall(methodName, intercept)` gives `intercept` a function that performs that call. */
export function createCallInterceptor(services) {
  const interceptsByMethod = new Map();
  return {
    services: interceptStorage(services, ({methodName, args, runMethod}) => {
      const intercept = interceptsByMethod.get(methodName);
      interceptsByMethod.delete(methodName);
      const runCall = () => runMethod(...args);
      return intercept ? intercept(runCall, args) : runCall();
    }),
    interceptNextCall: (methodName, intercept) =>
      interceptsByMethod.set(methodName, intercept),
  };
}
