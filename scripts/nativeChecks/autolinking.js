const {dependencies} = require('../../package.json');
const {hasFile, runCommand} = require('./projectFiles');

function isNativeLibrary(packageName) {
  return hasFile(`node_modules/${packageName}/android/src`);
}

function findAutolinkingErrors() {
  const config = JSON.parse(runCommand('npx', ['react-native', 'config']));
  const libraryNames = Object.keys(dependencies).filter(isNativeLibrary);
  return ['ios', 'android'].flatMap(platform => {
    if (!config.project[platform]) {
      return `react-native config finds no ${platform} project`;
    }
    return libraryNames
      .filter(name => !config.dependencies[name]?.platforms[platform])
      .map(name => `${name} is not linked on ${platform}`);
  });
}

module.exports = {findAutolinkingErrors};
