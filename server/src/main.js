/** The production entry point. */
const {readConfig} = require('./config');
const {createApp} = require('./createApp');
const {LIMITS} = require('./limits');
const {createLoggerOptions} = require('./logging');
const {openPostgresRepository} = require('./postgres/postgresRepository');
const {registerRoutes} = require('./routes/registerRoutes');
const {reportStartupFailure, startServer} = require('./startServer');
const {createAppleVerifier} = require('./verifiers/appleVerifier');
const {createGoogleVerifier} = require('./verifiers/googleVerifier');

const VERIFIER_TIMEOUT_MS = 8000;

function createVerifiers({cloudKit, googleClientId}) {
  return {
    apple: createAppleVerifier({
      ...cloudKit,
      origin: 'https://api.apple-cloudkit.com',
      timeoutMs: VERIFIER_TIMEOUT_MS,
    }),
    google: createGoogleVerifier({
      clientId: googleClientId,
      keySetUrl: 'https://www.googleapis.com/oauth2/v3/certs',
      timeoutMs: VERIFIER_TIMEOUT_MS,
    }),
  };
}

async function startProductionServer() {
  const config = readConfig(process.env);
  const app = createApp({
    logger: createLoggerOptions(config.logLevel),
    trustProxy: config.trustProxy,
  });
  const repository = await openPostgresRepository(config.databaseUrl);
  app.register(registerRoutes, {
    repository,
    verifiers: createVerifiers(config),
    limits: LIMITS,
  });
  await startServer({app, repository, host: config.host, port: config.port});
}

startProductionServer().catch(reportStartupFailure);
