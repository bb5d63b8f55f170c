const multipart = require('@fastify/multipart');
const {ApiError} = require('../ApiError');
const {saveBackup, saveReceipt} = require('../services/files');
const {readUpload} = require('./readUpload');
const {idParamsSchema} = require('./schemas');

async function registerFileRoutes(app, {repository, limits}) {
  await app.register(multipart);
  const schema = {params: idParamsSchema};

  function createDownloadHandler(kind) {
    return async ({userId, params}, reply) => {
      const content = await repository.readFile(userId, kind, params.id);
      if (content === null) {
        throw new ApiError('not_found', `No ${kind} has id ${params.id}.`);
      }
      return reply.type('application/octet-stream').send(content);
    };
  }

  app.put('/backups', async request => {
    const content = await readUpload(request, limits.maxBackupBytes);
    return saveBackup(repository, limits, {userId: request.userId, content});
  });

  app.get('/backups', ({userId}) => repository.listFiles(userId, 'backup'));

  app.get('/backups/:id', {schema}, createDownloadHandler('backup'));

  app.put('/receipts/:id', {schema}, async (request, reply) => {
    const {userId, params} = request;
    const content = await readUpload(request, limits.maxReceiptBytes);
    await saveReceipt(repository, limits, {userId, id: params.id, content});
    return reply.code(204).send();
  });

  app.get('/receipts', async ({userId}) => {
    const receipts = await repository.listFiles(userId, 'receipt');
    return receipts.map(receipt => receipt.id);
  });

  app.get('/receipts/:id', {schema}, createDownloadHandler('receipt'));
}

module.exports = {registerFileRoutes};
