import {
  buildClient,
  buildDocument,
  buildProject,
} from '~dev/datasets/recordBuilders';
import {
  applyStatus,
  applyStatusDate,
  buildStatusBatch,
  isOutsidePlannedPeriod,
} from './projectStatus';

const TODAY = '2027-01-25';

describe('applyStatus', () => {
  test.each([
    ['delivered', 'deliveredAt'],
    ['invoiced', 'invoicedAt'],
    ['paid', 'paidAt'],
    ['completed', 'completedAt'],
  ])('%s sets %s to today', (status, field) => {
    expect(applyStatus(buildProject(), status, TODAY)[field]).toBe(TODAY);
  });

  test('stepping back clears only the date of the status left', () => {
    const project = buildProject({
      status: 'paid',
      invoicedAt: '2027-01-05',
      paidAt: '2027-01-20',
    });

    expect(applyStatus(project, 'invoiced', TODAY)).toMatchObject({
      invoicedAt: '2027-01-05',
      paidAt: null,
    });
  });

  test('a project without dates that skips past delivered gets today as its delivery date', () => {
    expect(applyStatus(buildProject(), 'invoiced', TODAY).deliveryDate).toBe(
      TODAY,
    );
  });

  test('a project with an invoice date gets no delivery date', () => {
    expect(
      applyStatus(buildProject({invoiceDate: '2027-02-01'}), 'delivered', TODAY)
        .deliveryDate,
    ).toBeNull();
  });
});

describe('buildStatusBatch', () => {
  test.each([
    ['sent', 'paid', 'paid'],
    ['paid', 'invoiced', 'sent'],
  ])(
    'a %s invoice of a project that becomes %s is %s',
    (invoiceStatus, status, expectedStatus) => {
      const batch = buildStatusBatch({
        project: buildProject(),
        issuedInvoice: buildDocument({status: invoiceStatus}),
        status,
        today: TODAY,
      });

      expect(batch.document).toMatchObject([{status: expectedStatus}]);
    },
  );
});

describe('applyStatusDate', () => {
  test('a delivery date equal to deliveredAt moves with it', () => {
    const project = applyStatus(buildProject(), 'delivered', TODAY);

    expect(
      applyStatusDate(project, 'delivered', '2026-12-28').deliveryDate,
    ).toBe('2026-12-28');
  });

  test('a separately planned delivery date stays', () => {
    const project = applyStatus(
      buildProject({deliveryDate: '2027-01-20'}),
      'delivered',
      TODAY,
    );

    expect(
      applyStatusDate(project, 'delivered', '2027-01-22').deliveryDate,
    ).toBe('2027-01-20');
  });
});

describe('isOutsidePlannedPeriod', () => {
  const closingTerms = {
    closingDay: 20,
    monthOffset: 1,
    paymentDay: 20,
    businessDayConvention: 'unadjusted',
  };

  test.each([
    ['no planned date', null, null, false],
    ['the same month', '2027-01-10', null, false],
    ['another month', '2026-12-28', null, true],
    ['another closing period', '2027-01-20', closingTerms, true],
    ['the same closing period', '2027-01-21', closingTerms, false],
  ])('with %s', (description, deliveryDate, clientTerms, expectedResult) => {
    const client = buildClient({closingTerms: clientTerms});

    expect(
      isOutsidePlannedPeriod(buildProject({deliveryDate}), client, TODAY),
    ).toBe(expectedResult);
  });
});
