import {
  buildClient,
  buildDocument,
  buildProfile,
  buildProject,
} from '~dev/datasets/recordBuilders';
import {
  applyParties,
  buildPaymentBatch,
  buildSendBatch,
  buildVoidBatch,
  countOverdueDays,
} from './documentStatus';
import {applyStatus} from './projectStatus';

const today = '2027-01-15';

function buildProjectAt(status, fields) {
  return applyStatus(buildProject(fields), status, '2027-01-05');
}

test('applyParties copies only the client fields that are printed', () => {
  const client = buildClient({notes: 'Pays late', address: 'Tokyo'});

  const {recipient} = applyParties(buildDocument(), buildProfile(), client);

  expect(recipient).toEqual({
    name: 'Aoba Design',
    honorific: '御中',
    contactName: '',
    address: 'Tokyo',
  });
});

describe('buildSendBatch', () => {
  function sendDraft(draftFields, project, projectDocuments = []) {
    return buildSendBatch({
      draft: buildDocument(draftFields),
      project,
      projectDocuments,
      today,
    });
  }

  test('a quote leaves the project unchanged', () => {
    const batch = sendDraft({type: 'quote'}, buildProjectAt('ordered'));

    expect(batch).toEqual({
      document: [expect.objectContaining({status: 'sent'})],
    });
  });

  test('an invoice gives the project its issue and due dates', () => {
    const batch = sendDraft(
      {issueDate: '2027-01-14', dueDate: '2027-02-26'},
      buildProjectAt('delivered'),
    );

    expect(batch.project).toMatchObject([
      {invoiceDate: '2027-01-14', paymentDueDate: '2027-02-26'},
    ]);
  });

  test('an invoice without a due date keeps the project’s payment date', () => {
    const project = buildProjectAt('delivered', {paymentDueDate: '2027-02-10'});

    const batch = sendDraft({dueDate: null}, project);

    expect(batch.project[0].paymentDueDate).toBe('2027-02-10');
  });

  test.each([
    ['ordered', 'invoiced', 'sent'],
    ['delivered', 'invoiced', 'sent'],
    ['paid', 'paid', 'paid'],
    ['completed', 'completed', 'paid'],
  ])(
    'a project at %s ends at %s, with the invoice %s',
    (status, expectedProjectStatus, expectedInvoiceStatus) => {
      expect(sendDraft({}, buildProjectAt(status))).toMatchObject({
        project: [{status: expectedProjectStatus}],
        document: [{status: expectedInvoiceStatus}],
      });
    },
  );

  test('an invoice voids the project’s issued invoice but not its quote', () => {
    const batch = sendDraft({id: 'new'}, buildProjectAt('invoiced'), [
      buildDocument({id: 'quote', type: 'quote', status: 'sent'}),
      buildDocument({id: 'old', status: 'sent'}),
    ]);

    expect(batch.document).toMatchObject([
      {id: 'new', status: 'sent'},
      {id: 'old', status: 'void'},
    ]);
  });
});

describe('buildPaymentBatch', () => {
  test('makes the invoice and the project paid together', () => {
    const batch = buildPaymentBatch({
      invoice: buildDocument({status: 'sent'}),
      project: buildProjectAt('invoiced'),
      isPaid: true,
      today,
    });

    expect(batch).toMatchObject({
      project: [{status: 'paid', paidAt: today}],
      document: [{status: 'paid'}],
    });
  });

  test('reopens a completed project when its invoice is unpaid again', () => {
    const batch = buildPaymentBatch({
      invoice: buildDocument({status: 'paid'}),
      project: buildProjectAt('completed'),
      isPaid: false,
      today,
    });

    expect(batch).toMatchObject({
      project: [{status: 'invoiced', paidAt: null, completedAt: null}],
      document: [{status: 'sent'}],
    });
  });
});

describe('buildVoidBatch', () => {
  function voidDocument(fields, projectStatus, otherDocuments = []) {
    const document = buildDocument(fields);
    return buildVoidBatch({
      document,
      project: buildProjectAt(projectStatus),
      projectDocuments: [document, ...otherDocuments],
      today,
    });
  }

  test('returns an invoiced project to delivered', () => {
    expect(voidDocument({status: 'sent'}, 'invoiced')).toMatchObject({
      document: [{status: 'void'}],
      project: [{status: 'delivered', invoicedAt: null}],
    });
  });

  test('leaves a paid project paid', () => {
    expect(voidDocument({status: 'paid'}, 'paid').project).toEqual([]);
  });

  test('leaves the project unchanged for a quote', () => {
    const batch = voidDocument({type: 'quote', status: 'sent'}, 'invoiced');

    expect(batch.project).toEqual([]);
  });

  test('leaves the project invoiced while another invoice is issued', () => {
    const batch = voidDocument({status: 'sent'}, 'invoiced', [
      buildDocument({status: 'sent'}),
    ]);

    expect(batch.project).toEqual([]);
  });
});

test.each([
  [{status: 'sent', dueDate: '2027-01-10'}, 5],
  [{status: 'sent', dueDate: today}, 0],
  [{status: 'sent', dueDate: '2027-01-20'}, 0],
  [{status: 'sent', dueDate: null}, 0],
  [{status: 'paid', dueDate: '2027-01-10'}, 0],
  [{status: 'sent', dueDate: '2027-01-10', type: 'quote'}, 0],
])('countOverdueDays of %j is %d', (fields, expectedDayCount) => {
  expect(countOverdueDays(buildDocument(fields), today)).toBe(expectedDayCount);
});
