const REQUIRED_VARIABLES = [
  'DATABASE_URL',
  'CLOUDKIT_CONTAINER_ID',
  'CLOUDKIT_ENVIRONMENT',
  'CLOUDKIT_API_TOKEN',
  'GOOGLE_WEB_CLIENT_ID',
];

const CLOUDKIT_ENVIRONMENTS = ['development', 'production'];
// At 'trace', @fastify/multipart would log the request headers, including the token.
const LOG_LEVELS = ['debug', 'info', 'warn', 'error'];
const MAX_PORT = 65535;

function parseEnum(name, text, allowedValues) {
  if (!allowedValues.includes(text)) {
    throw new Error(
      `${name} must be ${allowedValues.join(' or ')}, not "${text}".`,
    );
  }
  return text;
}

function parsePort(text) {
  if (!/^\d+$/.test(text) || Number(text) > MAX_PORT) {
    throw new Error(
      `PORT must be an integer from 0 to ${MAX_PORT}, not "${text}".`,
    );
  }
  return Number(text);
}

/** Returns the server's settings. Throws an error that names the missing or invalid `variables`. */
function readConfig(variables) {
  const missingNames = REQUIRED_VARIABLES.filter(name => !variables[name]);
  if (missingNames.length > 0) {
    throw new Error(
      `Missing environment variables: ${missingNames.join(', ')}.`,
    );
  }
  return {
    databaseUrl: variables.DATABASE_URL,
    cloudKit: {
      containerId: variables.CLOUDKIT_CONTAINER_ID,
      environment: parseEnum(
        'CLOUDKIT_ENVIRONMENT',
        variables.CLOUDKIT_ENVIRONMENT,
        CLOUDKIT_ENVIRONMENTS,
      ),
      apiToken: variables.CLOUDKIT_API_TOKEN,
    },
    googleClientId: variables.GOOGLE_WEB_CLIENT_ID,
    host: variables.HOST || '127.0.0.1',
    port: parsePort(variables.PORT || '8080'),
    trustProxy: variables.TRUSTED_PROXIES || false,
    logLevel: parseEnum('LOG_LEVEL', variables.LOG_LEVEL || 'info', LOG_LEVELS),
  };
}

module.exports = {readConfig};
