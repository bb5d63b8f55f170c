const {listFiles, listMatches, readText} = require('./projectFiles');

const FILE_RESOURCE = /\/res\/(?<type>[a-z]+)[^/]*\/(?<name>\w+)\./g;
const VALUE_RESOURCE =
  /<(?<type>color|dimen|string|style) name="(?<name>[\w.]+)"/g;
const ID_RESOURCE = /"@\+(?<type>id)\/(?<name>\w+)"/g;

// Neither pattern matches a platform resource: `@android:id/x` or `android.R.id.x`.
const XML_REFERENCE = /[">]@(?<type>[a-z]+)\/(?<name>[\w.]+)/g;
const KOTLIN_REFERENCE = /(?<![\w.])R\.(?<type>[a-z]+)\.(?<name>\w+)/g;
// Notifee looks up this drawable by name at run time.
const ADAPTER_REFERENCE = /smallIcon: '(?<name>\w+)'/g;

function listResourceKeys(text, pattern) {
  return listMatches(text, pattern).map(
    ({type = 'drawable', name}) => `${type}/${name}`,
  );
}

function isAppCompatResource(key) {
  return key.includes('/abc_');
}

function listDefinedKeys(file) {
  const text = file.endsWith('.xml') ? readText(file) : '';
  return [
    ...listResourceKeys(file, FILE_RESOURCE),
    ...listResourceKeys(text, VALUE_RESOURCE),
    ...listResourceKeys(text, ID_RESOURCE),
  ];
}

function findResourceErrors() {
  const definedKeys = new Set(
    listFiles('android/app/src/main/res').flatMap(listDefinedKeys),
  );
  const findUndefinedReferences = (pathspec, pattern) =>
    listFiles(pathspec).flatMap(file =>
      listResourceKeys(readText(file), pattern)
        .filter(key => !definedKeys.has(key) && !isAppCompatResource(key))
        .map(key => `${file}: @${key} is not defined`),
    );
  return [
    ...findUndefinedReferences('android/*.xml', XML_REFERENCE),
    ...findUndefinedReferences('android/*.kt', KOTLIN_REFERENCE),
    ...findUndefinedReferences('src/native/*.js', ADAPTER_REFERENCE),
  ];
}

module.exports = {findResourceErrors};
