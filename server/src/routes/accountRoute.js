async function registerAccountRoute(app, {repository}) {
  app.delete('/account', async (request, reply) => {
    await repository.deleteUser(request.userId);
    return reply.code(204).send();
  });
}

module.exports = {registerAccountRoute};
