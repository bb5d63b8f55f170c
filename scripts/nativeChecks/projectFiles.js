/** A `file` is a path relative to the project's root directory, with forward slashes. */
const {execFileSync} = require('node:child_process');
const {existsSync, readFileSync} = require('node:fs');
const path = require('node:path');

const PROJECT_DIRECTORY = path.join(__dirname, '../..');

function runCommand(command, commandArguments) {
  return execFileSync(command, commandArguments, {
    cwd: PROJECT_DIRECTORY,
    encoding: 'utf8',
  });
}

function hasFile(file) {
  return existsSync(path.join(PROJECT_DIRECTORY, file));
}

function readText(file) {
  return readFileSync(path.join(PROJECT_DIRECTORY, file), 'utf8');
}

/** Returns the files that match the Git `pathspecs`, without ignored ones such as Pods and build output. */
function listFiles(...pathspecs) {
  const flags = ['-z', '--cached', '--others', '--exclude-standard'];
  const files = runCommand('git', ['ls-files', ...flags, ...pathspecs])
    .split('\0')
    .filter(file => file !== '' && hasFile(file));
  // A check over no files would always pass.
  if (files.length === 0) {
    throw new Error(`No file matches ${pathspecs.join(', ')}`);
  }
  return files;
}

/** Returns the named groups of each match of global `pattern` in `text`. */
function listMatches(text, pattern) {
  return Array.from(text.matchAll(pattern), match => match.groups);
}

module.exports = {hasFile, listFiles, listMatches, readText, runCommand};
