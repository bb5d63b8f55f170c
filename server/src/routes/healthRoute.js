const {ApiError} = require('../ApiError');

async function registerHealthRoute(app, {repository}) {
  app.get('/health', async request => {
    try {
      await repository.checkConnection();
    } catch (error) {
      request.log.error({err: error}, 'health check failed');
      throw new ApiError('unavailable', 'The database is unreachable.');
    }
    return {status: 'ok'};
  });
}

module.exports = {registerHealthRoute};
