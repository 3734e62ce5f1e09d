// Jest's global setup: the real server, in a process of its own because it is ES modules.
const {fork} = require('node:child_process');
const {once} = require('node:events');

module.exports = async () => {
  const server = fork(require.resolve('../../../test/support/serveForParent.ts'), {
    execArgv: ['--import', 'tsx'],
  });
  const failed = once(server, 'exit').then(() =>
    Promise.reject(new Error('The test server did not start')),
  );
  [process.env.TEST_API_URL] = await Promise.race([once(server, 'message'), failed]);
  // It stops by itself when Jest exits, and must not keep Jest from exiting.
  server.unref();
  server.channel.unref();
};
