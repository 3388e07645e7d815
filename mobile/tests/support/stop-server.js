module.exports = async () => {
  const { server, data } = globalThis.testServer;
  const { stdout: errorLog } = await server.stop();
  process.stdout.write(errorLog);
  await data.remove();
};
