/** Runs the server's test files, or those named in the arguments, after one check that PostgreSQL is usable. */
const {spawnSync} = require('node:child_process');
const {readdirSync} = require('node:fs');
const {exitUnlessDatabaseIsUsable} = require('./support/database');

async function runTests(requestedNames) {
  await exitUnlessDatabaseIsUsable();
  const files =
    requestedNames.length > 0
      ? requestedNames.map(name => `${name}.test.js`)
      : readdirSync(__dirname).filter(file => file.endsWith('.test.js'));
  const {status} = spawnSync(
    process.execPath,
    ['--test', '--test-reporter=spec', '--test-timeout=300000', ...files],
    {cwd: __dirname, stdio: 'inherit'},
  );
  process.exitCode = status ?? 1;
}

runTests(process.argv.slice(2));
