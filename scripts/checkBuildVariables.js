/**
 * Fails a release build if .env lacks a value that .env.example names, or holds a URL that is not
 * HTTPS. Each argument names an environment variable that must also be set.
 */
const {existsSync, readFileSync} = require('node:fs');
const path = require('node:path');
const {parseEnv} = require('node:util');

function readVariables(file) {
  const filePath = path.resolve(__dirname, '..', file);
  return existsSync(filePath) ? parseEnv(readFileSync(filePath, 'utf8')) : {};
}

function findFileErrors(file) {
  const variables = readVariables(file);
  return Object.keys(readVariables('.env.example')).flatMap(name => {
    if (!variables[name]) {
      return `${file} lacks ${name}`;
    }
    if (name.endsWith('_URL') && !variables[name].startsWith('https://')) {
      return `${name} in ${file} must start with https://`;
    }
    return [];
  });
}

function findEnvironmentErrors(names) {
  return names
    .filter(name => !process.env[name])
    .map(name => `The environment lacks ${name}`);
}

const errors = [
  // react-native-config reads ENVFILE in place of .env if it is set.
  ...findFileErrors(process.env.ENVFILE || '.env'),
  ...findEnvironmentErrors(process.argv.slice(2)),
];
// Xcode lists each line that starts with "error:" as a build error.
errors.forEach(message => console.error(`error: ${message}`));
process.exitCode = errors.length > 0 ? 1 : 0;
