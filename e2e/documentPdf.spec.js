import times from 'lodash/times';
import {buildDocument, buildDocumentLine} from '~dev/datasets/recordBuilders';
import {VOCABULARY} from '~dev/datasets/vocabulary';
import {buildDocumentHtml} from '~services/documentPdf/documentHtml';
import {CONTENT_HEIGHT} from '~services/documentPdf/pageLayout';
import {normalizePdfText, printPdf} from './support/printPdf';
import {expect, test} from './support/test';

const EXPECTED_TEXTS = {
  ja: {
    tableHeader: '品目 数量 単価 税率 金額',
    qualifiedInvoiceItems: [
      'スタジオそら',
      '登録番号：T1234567890123',
      '取引日 2027年1月8日',
      'ブランドサイト改修 1 ¥12,345 10% ¥12,345',
      '10%対象 ¥12,345 ¥1,234',
      'クモメディア合同会社 御中',
      'ご請求金額 ¥13,579',
    ],
  },
  en: {
    tableHeader: 'Description Qty Unit price Tax Amount (JPY)',
    qualifiedInvoiceItems: [
      'Studio Sora',
      'Registration no. T1234567890123',
      'Transaction date 8 January 2027',
      'Brand site redesign 1 ¥12,345 10% ¥12,345',
      '10% items ¥12,345 ¥1,234',
      'Kumo Media',
      'Amount due ¥13,579',
    ],
  },
};
const FILLER_TEXTS = {
  ja: '全国展開にともなう企画制作、および運用保守一式（ＷＥＢ）。',
  en: 'WORLDWIDE Web campaign management and 24000000 maintenance ',
};

function buildSampleInvoice(language, fields) {
  const {profile, clientNames, contactNames, addresses, activeTitles} =
    VOCABULARY[language];
  return buildDocument({
    status: 'sent',
    language,
    subject: activeTitles[0],
    transactionDate: '2027-01-08',
    dueDate: '2027-02-26',
    issuer: profile,
    recipient: {
      name: clientNames[1],
      honorific: '御中',
      contactName: contactNames[1],
      address: addresses[1],
    },
    lines: [
      buildDocumentLine({description: activeTitles[0], unitPrice: 12345}),
    ],
    ...fields,
  });
}

function buildLongestInvoice(language) {
  const fillText = length => ''.padEnd(length, FILLER_TEXTS[language]).trim();
  const lineFields = [
    {unitPrice: 999999999, taxRate: 0, isWithholdingEnabled: true},
    {unitPrice: -111111111, taxRate: 0},
    {quantity: 9999998.999, unitPrice: 1, taxRate: 8},
    ...times(97, () => ({unitPrice: 1000})),
  ];
  return buildSampleInvoice(language, {
    number: fillText(30),
    subject: fillText(80),
    notes: fillText(1000),
    issuer: {
      businessName: fillText(60),
      ownerName: fillText(60),
      address: fillText(1000),
      bankDetails: fillText(1000),
      registrationNumber: 'T1234567890123',
    },
    recipient: {
      name: fillText(60),
      honorific: '御中',
      contactName: fillText(60),
      address: fillText(1000),
    },
    lines: lineFields.map(fields =>
      buildDocumentLine({description: fillText(200), ...fields}),
    ),
  });
}

function printDocument(page, document, name) {
  return printPdf(page, buildDocumentHtml(document), name);
}

/** Resolves to the height of each page's content, and the lines of text that are wider than their column. */
function measureLayout(page) {
  return page.evaluate(() => ({
    contentHeights: [...document.querySelectorAll('article')].map(
      article => article.offsetHeight,
    ),
    overflowingLines: [
      ...document.querySelectorAll('p, td, th, .columns, .textBox'),
    ]
      .filter(element => element.scrollWidth > element.clientWidth)
      .map(element => element.textContent),
  }));
}

for (const language of ['ja', 'en']) {
  const {tableHeader, qualifiedInvoiceItems} = EXPECTED_TEXTS[language];

  test(`a one-line invoice is one page with the items of a qualified invoice (${language})`, async ({
    page,
  }) => {
    const invoice = buildSampleInvoice(language);

    const pages = await printDocument(page, invoice, `one-line-${language}`);

    expect(pages).toHaveLength(1);
    for (const text of qualifiedInvoiceItems) {
      expect(pages[0]).toContain(normalizePdfText(text));
    }
  });

  test(`60 lines print as whole rows, with a header on each page and one total (${language})`, async ({
    page,
  }) => {
    const {taskTitles} = VOCABULARY[language];
    const lines = times(60, index =>
      buildDocumentLine({
        description: `${taskTitles[index % taskTitles.length]} (${index + 1})`,
        unitPrice: 1000,
      }),
    );
    const invoice = buildSampleInvoice(language, {lines});

    const pages = await printDocument(page, invoice, `60-lines-${language}`);

    expect(pages).toHaveLength(3);
    pages.forEach((text, index) => {
      expect(text).toContain(normalizePdfText(tableHeader));
      expect(text).toContain(`${index + 1}/3`);
    });
    expect(pages.join().match(/\(\d+\)1¥1,00010%¥1,000/g)).toHaveLength(60);
    expect(pages.join().match(/(合計|Total)¥66,000/g)).toHaveLength(1);
  });

  test(`the longest texts stay inside their columns and pages (${language})`, async ({
    page,
  }) => {
    const invoice = buildLongestInvoice(language);

    const pages = await printDocument(page, invoice, `longest-${language}`);

    const {contentHeights, overflowingLines} = await measureLayout(page);
    expect(pages).toHaveLength(contentHeights.length);
    expect(Math.max(...contentHeights)).toBeLessThanOrEqual(CONTENT_HEIGHT);
    expect(overflowingLines).toEqual([]);
  });
}

for (const [fileName, name] of [
  ['rare-kanji', '株式会社髙﨑 𠮷'],
  ['markup', '<b>A&B</b>'],
]) {
  test(`the client name ${name} is printed as typed`, async ({page}) => {
    const invoice = buildSampleInvoice('ja', {
      recipient: {name, honorific: '様', contactName: '', address: ''},
    });

    const [text] = await printDocument(page, invoice, fileName);

    expect(text).toContain(normalizePdfText(`${name} 様`));
  });
}

test('mixed rates, a discount and withholding print with their totals', async ({
  page,
}) => {
  const isWithholdingEnabled = true;
  const invoice = buildSampleInvoice('ja', {
    notes: '恐れ入りますが、振込手数料は貴社にてご負担ください。',
    lines: [
      {
        description: '撮影',
        quantity: 2,
        unitPrice: 55000,
        isWithholdingEnabled,
      },
      {description: '値引き', unitPrice: -10000, isWithholdingEnabled},
      {description: '撮影用の食材', unitPrice: 5000, taxRate: 8},
    ].map(buildDocumentLine),
  });

  const [text] = await printDocument(page, invoice, 'mixed-rates');

  for (const expectedText of [
    '撮影用の食材 ※',
    '10%対象 ¥100,000 ¥10,000',
    '8%対象（軽減税率） ¥5,000 ¥400',
    '合計 ¥115,400 源泉徴収税額 -¥10,210 差引請求額 ¥105,190',
  ]) {
    expect(text).toContain(normalizePdfText(expectedText));
  }
});

test('a void quote is one page with its expiry date and the stamp', async ({
  page,
}) => {
  const quote = buildSampleInvoice('ja', {
    type: 'quote',
    status: 'void',
    number: 'Q-2027-001',
  });

  const pages = await printDocument(page, quote, 'void-quote');

  expect(pages).toHaveLength(1);
  expect(pages[0]).toContain('有効期限2027年2月26日');
  expect(pages[0]).toContain('無効');
});
