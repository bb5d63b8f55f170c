const {spawn} = require('node:child_process');
const {once} = require('node:events');
const {waitUntil} = require('./waitUntil');

const FAKE_SERVER_ENTRY = require.resolve('../../../dev/server/main');

/** Runs Node with `nodeArguments`, adding `variables` to the environment. */
function spawnServer(nodeArguments, variables) {
  const child = spawn(process.execPath, nodeArguments, {
    env: {...process.env, ...variables},
  });
  const closed = once(child, 'close');
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', text => {
      output += text;
    });
  }

  function waitForOutput(pattern) {
    return waitUntil(() => {
      const match = pattern.exec(output);
      if (!match && child.exitCode !== null) {
        throw new Error(`The server exited with ${child.exitCode}: ${output}`);
      }
      return match?.[0];
    });
  }

  async function waitForExit() {
    const [exitCode] = await closed;
    return {exitCode, output};
  }

  return {
    waitForOutput,
    waitForExit,
    waitForUrl: () => waitForOutput(/http:\/\/127\.0\.0\.1:\d+/),
    stopProcess(signal = 'SIGTERM') {
      child.kill(signal);
      return waitForExit();
    },
  };
}

/** Starts a process that serves the routes on a free loopback port, with test logins and PostgreSQL. */
async function startServerProcess(databaseUrl) {
  const serverProcess = spawnServer([FAKE_SERVER_ENTRY], {
    API_PORT: '0',
    DATABASE_URL: databaseUrl,
  });
  return {...serverProcess, url: await serverProcess.waitForUrl()};
}

module.exports = {spawnServer, startServerProcess};
