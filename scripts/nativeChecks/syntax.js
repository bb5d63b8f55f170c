const path = require('node:path');
const {XMLValidator} = require('fast-xml-parser');
const plist = require('plist');
const {Language, Parser} = require('web-tree-sitter');
const {listFiles, readText} = require('./projectFiles');

const STRINGS_LINE = /^("\w+" = "([^"\\]|\\.)*";|\/\*.*\*\/)?$/;

function findErrorNode(node) {
  const invalidChild = node.children.find(child => child.hasError);
  return invalidChild ? findErrorNode(invalidChild) : node;
}

async function createSourceValidator(languageName) {
  const language = await Language.load(
    require.resolve(`tree-sitter-wasms/out/tree-sitter-${languageName}.wasm`),
  );
  const parser = new Parser().setLanguage(language);
  return text => {
    const {rootNode} = parser.parse(text);
    if (rootNode.hasError) {
      const {row} = findErrorNode(rootNode).startPosition;
      throw new Error(`syntax error on line ${row + 1}`);
    }
  };
}

function validateXml(text) {
  const {err: error} = XMLValidator.validate(text);
  if (error) {
    throw new Error(`${error.msg} (line ${error.line})`);
  }
}

function validatePlist(text) {
  validateXml(text);
  plist.parse(text);
}

function validateStrings(text) {
  const lineIndex = text
    .split('\n')
    .findIndex(line => !STRINGS_LINE.test(line));
  if (lineIndex !== -1) {
    throw new Error(`line ${lineIndex + 1} is not "key" = "value";`);
  }
}

async function findSyntaxErrors() {
  await Parser.init();
  const validators = {
    '.swift': await createSourceValidator('swift'),
    '.kt': await createSourceValidator('kotlin'),
    '.plist': validatePlist,
    '.entitlements': validatePlist,
    '.xcprivacy': validatePlist,
    '.strings': validateStrings,
    '.xml': validateXml,
    '.storyboard': validateXml,
    '.xcscheme': validateXml,
    '.json': JSON.parse,
  };
  return listFiles('ios', 'android').flatMap(file => {
    try {
      validators[path.extname(file)]?.(readText(file));
      return [];
    } catch (error) {
      return `${file}: ${error.message}`;
    }
  });
}

module.exports = {findSyntaxErrors};
