import times from 'lodash/times';
import {
  buildDocument,
  buildDocumentLine,
  buildProfile,
} from '~dev/datasets/recordBuilders';
import {buildDocumentHtml} from './documentHtml';

function buildHtml(fields) {
  return buildDocumentHtml(buildDocument({status: 'sent', ...fields}));
}

function listPages(fields) {
  return buildHtml(fields).split('<div class="page">').slice(1);
}

function buildLines(lineCount) {
  return times(lineCount, () => buildDocumentLine({unitPrice: 1000}));
}

test('escapes every field that holds user text', () => {
  const text = '<x>';

  const markup = buildHtml({
    number: text,
    subject: text,
    notes: text,
    lines: [buildDocumentLine({description: text})],
    issuer: buildProfile({
      businessName: text,
      ownerName: text,
      address: text,
      bankDetails: text,
    }),
    recipient: {name: text, honorific: '様', contactName: text, address: text},
  });

  expect(markup).not.toContain(text);
  // The 11 fields, and the number again in the title.
  expect(markup.match(/&lt;x&gt;/g)).toHaveLength(12);
});

test.each(['{{subject}} A', '$t(common.ok)', '$1 $$'])(
  'prints the subject %s without interpolating it',
  subject => {
    expect(buildHtml({subject})).toContain(`件名：${subject}`);
  },
);

test('an English document has no honorific', () => {
  expect(buildHtml({language: 'en'})).not.toContain('御中');
});

test('omits the registration number if none is entered', () => {
  expect(buildHtml()).not.toContain('登録番号');
});

test('has no ※ without an item at 8%', () => {
  expect(buildHtml()).not.toContain('※');
});

test('a quote prints its due date as the expiry date', () => {
  const markup = buildHtml({type: 'quote', dueDate: '2027-02-14'});

  expect(markup).toMatch(/有効期限<\/span>\s*<strong>2027年2月14日/);
});

test('a quote has no bank details', () => {
  const issuer = buildProfile({bankDetails: '普通 1234567'});

  expect(buildHtml({type: 'quote', issuer})).not.toContain('1234567');
});

test('a void document is stamped on every page', () => {
  const pages = listPages({status: 'void', lines: buildLines(60)});

  expect(pages.map(page => page.includes('無効'))).toEqual([true, true, true]);
});

test('the totals share a page with the table at every line count', () => {
  const totalsPages = times(100, index =>
    listPages({lines: buildLines(index + 1)}).find(page =>
      page.includes('小計'),
    ),
  );

  expect(totalsPages.filter(page => !page.includes('品目'))).toEqual([]);
});

test('an address that is longer than a page continues on the next', () => {
  const issuer = buildProfile({address: '丁\n'.repeat(100).trim()});

  const [firstPage, ...otherPages] = listPages({issuer});

  const firstLineCount = firstPage.match(/丁/g).length;
  expect(otherPages.join().match(/丁/g)).toHaveLength(100 - firstLineCount);
});
