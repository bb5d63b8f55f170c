import {spawnSync} from 'node:child_process';
import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';

const VARIABLES = {
  API_URL: 'https://api.shimebi.example',
  MONTHLY_PRODUCT_ID: 'monthly',
  YEARLY_PRODUCT_ID: 'yearly',
  TERMS_URL: 'https://shimebi.example/terms',
  PRIVACY_URL: 'https://shimebi.example/privacy',
  SELLER_INFORMATION_URL: 'https://shimebi.example/seller',
  CLOUDKIT_API_TOKEN: 'token',
  GOOGLE_WEB_CLIENT_ID: 'client',
};

let envFile;

function writeEnvFile(variables) {
  const lines = Object.entries(variables).map(entry => entry.join('='));
  writeFileSync(envFile, lines.join('\n'));
}

function runCheck(...environmentNames) {
  const {status, stderr} = spawnSync(
    process.execPath,
    [path.join(__dirname, 'checkBuildVariables.js'), ...environmentNames],
    {env: {ENVFILE: envFile}, encoding: 'utf8'},
  );
  return {status, stderr};
}

beforeEach(() => {
  envFile = path.join(mkdtempSync(path.join(tmpdir(), 'shimebi-')), '.env');
});

afterEach(() => rmSync(path.dirname(envFile), {recursive: true}));

test('passes when the file has every value', () => {
  writeEnvFile(VARIABLES);

  expect(runCheck()).toEqual({status: 0, stderr: ''});
});

test('fails when the file does not exist', () => {
  expect(runCheck()).toEqual({
    status: 1,
    stderr: expect.stringContaining('lacks API_URL'),
  });
});

test.each(Object.keys(VARIABLES))('fails when %s is empty', name => {
  writeEnvFile({...VARIABLES, [name]: ''});

  expect(runCheck()).toEqual({
    status: 1,
    stderr: `error: ${envFile} lacks ${name}\n`,
  });
});

test('fails on a URL that is not HTTPS', () => {
  writeEnvFile({...VARIABLES, API_URL: 'http://api.shimebi.example'});

  expect(runCheck()).toEqual({
    status: 1,
    stderr: `error: API_URL in ${envFile} must start with https://\n`,
  });
});

test('fails when a required environment variable is not set', () => {
  writeEnvFile(VARIABLES);

  expect(runCheck('SHIMEBI_KEY_ALIAS')).toEqual({
    status: 1,
    stderr: 'error: The environment lacks SHIMEBI_KEY_ALIAS\n',
  });
});
