import {buildClient, buildProject} from '~dev/datasets/recordBuilders';
import {suggestPaymentDate} from './paymentTerms';

function buildClosingClient(terms) {
  return buildClient({
    closingTerms: {
      closingDay: 31,
      monthOffset: 1,
      paymentDay: 31,
      businessDayConvention: 'unadjusted',
      ...terms,
    },
  });
}

test('day-count terms count from the invoice date', () => {
  const project = buildProject({invoiceDate: '2027-01-31'});

  expect(suggestPaymentDate(project, buildClient({paymentTermDays: 30}))).toBe(
    '2027-03-02',
  );
});

test('day-count terms give no date without an invoice date', () => {
  expect(
    suggestPaymentDate(
      buildProject({deliveryDate: '2027-01-20'}),
      buildClient(),
    ),
  ).toBeNull();
});

test.each([
  ['unadjusted', '2027-02-28'],
  ['preceding', '2027-02-26'],
  ['following', '2027-03-01'],
])(
  'a Sunday month end with the %s convention is %s',
  (businessDayConvention, expectedDate) => {
    const project = buildProject({deliveryDate: '2027-01-20'});

    expect(
      suggestPaymentDate(project, buildClosingClient({businessDayConvention})),
    ).toBe(expectedDate);
  },
);

test.each([
  ['2027-01-20', '2027-02-10'],
  ['2027-01-21', '2027-03-10'],
])(
  'with closing day 20, a delivery on %s is paid on %s',
  (deliveryDate, expectedDate) => {
    const client = buildClosingClient({closingDay: 20, paymentDay: 10});

    expect(suggestPaymentDate(buildProject({deliveryDate}), client)).toBe(
      expectedDate,
    );
  },
);

test('closing terms prefer the delivery date to the invoice date', () => {
  const project = buildProject({
    deliveryDate: '2027-01-29',
    invoiceDate: '2027-02-01',
  });

  expect(suggestPaymentDate(project, buildClosingClient())).toBe('2027-02-28');
});

test('closing terms use the invoice date if there is no delivery date', () => {
  expect(
    suggestPaymentDate(
      buildProject({invoiceDate: '2027-02-01'}),
      buildClosingClient(),
    ),
  ).toBe('2027-03-31');
});

test('banks are closed from 31 December to 3 January', () => {
  const client = buildClosingClient({businessDayConvention: 'following'});

  expect(
    suggestPaymentDate(buildProject({deliveryDate: '2029-11-10'}), client),
  ).toBe('2030-01-04');
});

test('banks are closed on national holidays', () => {
  const client = buildClosingClient({
    paymentDay: 5,
    businessDayConvention: 'preceding',
  });

  expect(
    suggestPaymentDate(buildProject({deliveryDate: '2027-04-10'}), client),
  ).toBe('2027-04-30');
});

test('a date after 2099 is not suggested', () => {
  expect(
    suggestPaymentDate(
      buildProject({invoiceDate: '2099-12-31'}),
      buildClient(),
    ),
  ).toBeNull();
});
