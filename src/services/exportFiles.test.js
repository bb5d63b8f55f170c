import {createFakeServices} from '~dev/fakes/createFakeServices';
import {prepareExportPath} from './exportFiles';

async function getFileName(baseName) {
  const {fileSystem} = createFakeServices();
  const path = await prepareExportPath(fileSystem, baseName, 'pdf');
  return path.replace(`${fileSystem.cacheDirectory}/exports/`, '');
}

test.each([
  [
    '請求書_I-2027-001_株式会社髙﨑 𠮷',
    '請求書_I-2027-001_株式会社髙﨑_𠮷.pdf',
  ],
  ['A/B\\C:D*E?F"G<H>I|J', 'A_B_C_D_E_F_G_H_I_J.pdf'],
  ['100% #1\n\u202Edesign', '100_1_design.pdf'],
  ['../../Documents/data', '_.._Documents_data.pdf'],
  ['Aoba Co., Ltd.', 'Aoba_Co.,_Ltd.pdf'],
])('names the file for %j %s', async (baseName, expectedName) => {
  expect(await getFileName(baseName)).toBe(expectedName);
});

test('keeps a name of four-byte characters within 255 bytes', async () => {
  const fileName = await getFileName('𠮷'.repeat(100));

  expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
});

test('removes an earlier export with the same name', async () => {
  const {fileSystem} = createFakeServices();
  const path = await prepareExportPath(fileSystem, 'expenses', 'csv');
  await fileSystem.writeText(path, 'earlier export');

  await prepareExportPath(fileSystem, 'expenses', 'csv');

  expect(await fileSystem.hasFile(path)).toBe(false);
});
