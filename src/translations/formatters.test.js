import {describeDueDate} from './agendaText';
import {createFormatters, formatFileSize} from './formatters';
import {i18n} from './i18n';
import {describePaymentTerms} from './paymentTermsText';

const TODAY = '2027-01-15';

test.each([
  ['en', '2027-01-22', '22 Jan'],
  ['en', '2026-12-30', '30 Dec 2026'],
  ['ja', '2027-01-22', '1月22日'],
])('the %s short form of %s is %s', (language, date, expectedText) => {
  expect(createFormatters(language, TODAY).formatShortDate(date)).toBe(
    expectedText,
  );
});

test.each([
  [15, 'Today, 8:02'],
  [14, 'Yesterday, 8:02'],
  [13, 'Wed 13 Jan, 8:02'],
  [16, 'Sat 16 Jan, 8:02'],
])('a timestamp on day %d reads %s', (day, expectedText) => {
  const timestamp = new Date(2027, 0, day, 8, 2).getTime();

  expect(createFormatters('en', TODAY).formatTimestamp(timestamp)).toBe(
    expectedText,
  );
});

test.each([
  [null, 'No date'],
  ['2027-01-10', '5 days late'],
  [TODAY, 'Today'],
  ['2027-01-16', 'Tomorrow'],
  ['2027-01-22', 'Fri 22'],
  ['2027-02-22', '22 Feb'],
])('due date %s reads %s', (date, expectedLabel) => {
  expect(describeDueDate(date, TODAY, 'en').label).toBe(expectedLabel);
});

test.each([
  [31, 1, 31, '月末締め翌月末払い'],
  [20, 2, 10, '20日締め翌々月10日払い'],
])(
  'closing terms %d, %d, %d read %s',
  (closingDay, monthOffset, paymentDay, expectedText) => {
    expect(
      describePaymentTerms(
        {closingTerms: {closingDay, monthOffset, paymentDay}},
        i18n.getFixedT('ja'),
      ),
    ).toBe(expectedText);
  },
);

test.each([
  [1, '1 KB'],
  [164000, '164 KB'],
  [1140000, '1.1 MB'],
])('%d bytes read %s', (sizeBytes, expectedText) => {
  expect(formatFileSize(sizeBytes)).toBe(expectedText);
});

test.each(['<b>A&B</b>', '$t(common.save)', '{{name}}', "$& $1 $'"])(
  'user text %s is interpolated as typed',
  name => {
    expect(i18n.getFixedT('en')('clients.deleteMessage', {name})).toBe(
      `${name} is removed from your clients.`,
    );
  },
);
