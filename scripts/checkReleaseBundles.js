/** Builds both release bundles, compiles them with hermesc, and fails if either holds a module from dev/ or test/. */
const {execFileSync} = require('node:child_process');
const {mkdirSync, readFileSync, statSync} = require('node:fs');
const path = require('node:path');

const PROJECT_DIRECTORY = path.join(__dirname, '..');
const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build/bundles');
const HERMESC_PATHS = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function buildBundle(platform, bundlePath) {
  const options = {
    platform,
    dev: false,
    'entry-file': 'index.js',
    'bundle-output': bundlePath,
    'sourcemap-output': `${bundlePath}.map`,
  };
  const flags = Object.entries(options).map(
    ([name, value]) => `--${name}=${value}`,
  );
  execFileSync('npx', ['react-native', 'bundle', ...flags], {
    cwd: PROJECT_DIRECTORY,
  });
}

function compileBytecode(bundlePath) {
  const compilerDirectory = path.dirname(
    require.resolve('hermes-compiler/package.json'),
  );
  const hermescPath = path.join(
    compilerDirectory,
    'hermesc',
    HERMESC_PATHS[process.platform],
  );
  execFileSync(hermescPath, [
    '-w',
    '-emit-binary',
    '-out',
    `${bundlePath}.hbc`,
    bundlePath,
  ]);
}

function listDevModules(bundlePath) {
  const {sources} = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  return sources
    .map(source => path.relative(PROJECT_DIRECTORY, source))
    .filter(source => /^(dev|test)[\\/]/.test(source));
}

mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
for (const platform of ['ios', 'android']) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.bundle`);
  buildBundle(platform, bundlePath);
  compileBytecode(bundlePath);
  const devModules = listDevModules(bundlePath);
  if (devModules.length > 0) {
    throw new Error(
      `The ${platform} release bundle contains ${devModules.join(', ')}`,
    );
  }
  console.log(
    `${platform}: ${
      statSync(bundlePath).size
    } bytes, no module from dev/ or test/`,
  );
}
