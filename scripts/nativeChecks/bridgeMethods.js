/** The app's own native modules are named Shimebi…, and each of their methods returns a promise. */
const {parseSync, traverse} = require('@babel/core');
const {listFiles, listMatches, readText} = require('./projectFiles');

const PACKAGE_FILE = 'android/app/src/main/java/app/shimebi/ShimebiPackage.kt';
const KOTLIN_METHOD =
  /@ReactMethod\s+fun (?<name>\w+)\((?<parameters>[^)]*)\)/g;
const OBJC_METHOD = /RCT_EXTERN_METHOD\((?<signature>(?:[^()]|\([^)]*\))*)\)/g;
const SWIFT_METHOD =
  /@objc(?:\((?<selector>[\w:]+)\))?\s+func (?<name>\w+)\(\s*_ (?<parameters>[^)]*)\)/g;

/** Returns `{moduleName, methodName, argumentCount}` for each native call in adapter `file`. */
function listNativeCalls(file) {
  const calls = [];
  const syntaxTree = parseSync(readText(file), {
    configFile: false,
    parserOpts: {plugins: ['jsx']},
  });
  traverse(syntaxTree, {
    CallExpression({node}) {
      const {object, property} = node.callee;
      const moduleName = object?.name ?? object?.property?.name;
      if (moduleName?.startsWith('Shimebi')) {
        calls.push({
          moduleName,
          methodName: property.name,
          argumentCount: node.arguments.length,
        });
      }
    },
  });
  return calls;
}

/** Returns the text of the `pathspec` file that contains `marker`, or '' if none does. */
function findSource(pathspec, marker) {
  const sources = listFiles(pathspec).map(readText);
  return sources.find(source => source.includes(marker)) ?? '';
}

function countParameters(signature) {
  return signature.split(':').length - 1;
}

function getObjcSelector({signature}) {
  return listMatches(signature, /(?<label>\w+)\s*:/g)
    .map(({label}) => `${label}:`)
    .join('');
}

function getSwiftSelector({selector, name, parameters}) {
  const labels = listMatches(parameters, /,\s*(?<label>\w+)/g).map(
    ({label}) => label,
  );
  return selector ?? `${[name, ...labels].join(':')}:`;
}

function findAndroidError({moduleName, methodName, argumentCount}) {
  const source = findSource('android/*.kt', `"${moduleName}"`);
  const parameterCount = argumentCount + 1;
  const hasMethod = listMatches(source, KOTLIN_METHOD).some(
    ({name, parameters}) =>
      name === methodName && countParameters(parameters) === parameterCount,
  );
  if (!hasMethod) {
    return `has no @ReactMethod with ${argumentCount} argument(s) and a promise`;
  }
  const [, className] = source.match(/class (\w+Module)\b/);
  return readText(PACKAGE_FILE).includes(`::${className}`)
    ? null
    : `is in ${className}, which ShimebiPackage does not register`;
}

function findIosError({moduleName, methodName, argumentCount}) {
  const objcSource = findSource('ios/*.m', `RCT_EXTERN_MODULE(${moduleName},`);
  const parameterCount = argumentCount + 2;
  const exportedSelector = listMatches(objcSource, OBJC_METHOD)
    .map(getObjcSelector)
    .find(
      selector =>
        selector.startsWith(`${methodName}:`) &&
        countParameters(selector) === parameterCount,
    );
  if (!exportedSelector) {
    return `has no RCT_EXTERN_METHOD with ${argumentCount} argument(s), resolve and reject`;
  }
  const swiftSource = findSource('ios/*.swift', `@objc(${moduleName})`);
  const swiftSelectors = listMatches(swiftSource, SWIFT_METHOD).map(
    getSwiftSelector,
  );
  return swiftSelectors.includes(exportedSelector)
    ? null
    : `has no Swift method with the selector ${exportedSelector}`;
}

function findBridgeErrors() {
  return listFiles('src/native/*.js')
    .filter(file => !file.endsWith('.test.js'))
    .flatMap(listNativeCalls)
    .flatMap(call =>
      [findAndroidError(call), findIosError(call)]
        .filter(Boolean)
        .map(message => `${call.moduleName}.${call.methodName} ${message}`),
    );
}

module.exports = {findBridgeErrors};
