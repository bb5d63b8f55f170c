const path = require('node:path/posix');
const {parse} = require('@bacons/xcode/json');
const {hasFile, listFiles, listMatches, readText} = require('./projectFiles');

const PROJECT_FILE = 'ios/Shimebi.xcodeproj/project.pbxproj';
const FILE_SETTINGS = ['INFOPLIST_FILE', 'CODE_SIGN_ENTITLEMENTS'];

/** Returns `[id, file]` for each file reference under object `id`, except SDK frameworks and build products. */
function listFileEntries(objects, id, parentDirectory) {
  const {children, path: relativePath = '', sourceTree} = objects[id];
  const directory = {'<group>': parentDirectory, SOURCE_ROOT: 'ios'}[
    sourceTree
  ];
  if (!directory) {
    return [];
  }
  const file = path.join(directory, relativePath);
  return children
    ? children.flatMap(childId => listFileEntries(objects, childId, file))
    : [[id, file]];
}

function readProject() {
  const {objects, rootObject} = parse(readText(PROJECT_FILE));
  const {mainGroup, targets} = objects[rootObject];
  return {
    objects,
    targetIds: targets,
    filesById: new Map(listFileEntries(objects, mainGroup, 'ios')),
  };
}

function listAssetCatalogFiles() {
  return listFiles('ios/*.xcassets/*Contents.json').flatMap(file =>
    listMatches(readText(file), /"filename" ?: "(?<name>.+)"/g).map(({name}) =>
      path.join(path.dirname(file), name),
    ),
  );
}

function findTargetMembershipErrors() {
  const {objects, targetIds, filesById} = readProject();
  const compiledFiles = targetIds
    .flatMap(targetId => objects[targetId].buildPhases)
    .filter(phaseId => objects[phaseId].isa === 'PBXSourcesBuildPhase')
    .flatMap(phaseId => objects[phaseId].files)
    .map(buildFileId => filesById.get(objects[buildFileId].fileRef));
  return listFiles('ios/*.swift', 'ios/*.m')
    .filter(file => !compiledFiles.includes(file))
    .map(file => `${file} is in no target's Sources phase`);
}

function findMissingFileErrors() {
  const {objects, filesById} = readProject();
  const settingFiles = Object.values(objects)
    .flatMap(object => FILE_SETTINGS.map(name => object.buildSettings?.[name]))
    .filter(Boolean)
    .map(relativePath => path.join('ios', relativePath));
  const files = new Set([
    ...filesById.values(),
    ...settingFiles,
    ...listAssetCatalogFiles(),
  ]);
  // `pod install` generates ios/Pods.
  return [...files]
    .filter(file => !file.startsWith('ios/Pods/') && !hasFile(file))
    .map(file => `${file} does not exist`);
}

module.exports = {findMissingFileErrors, findTargetMembershipErrors};
