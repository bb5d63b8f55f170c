/**
 * Returns logger options that write only listed fields. The default serializers would write the
 * query string of a request and the `detail` of a PostgreSQL error, which quotes the failing row.
 */
function createLoggerOptions(level) {
  return {
    level,
    serializers: {
      req: ({method, routeOptions, ip}) => ({
        method,
        route: routeOptions.url,
        ip,
      }),
      err: ({name, code, message, stack}) => ({name, code, message, stack}),
    },
  };
}

module.exports = {createLoggerOptions};
