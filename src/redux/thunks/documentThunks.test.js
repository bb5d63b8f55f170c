import {
  buildClient,
  buildDocument,
  buildDocumentLine,
  buildProfile,
  buildProject,
} from '~dev/datasets/recordBuilders';
import {selectDocuments, selectProject} from '~redux/selectors/recordSelectors';
import {launchStore} from '~test/launchStore';
import {saveClient} from './clientThunks';
import {
  convertQuote,
  createUnsavedDraft,
  deleteDraft,
  exportDocumentPdf,
  reissueDocument,
  saveDraft,
  sendDraft,
} from './documentThunks';
import {deleteProject} from './projectThunks';
import {commitRecords, undoCommit} from './recordThunks';

const client = buildClient({id: 'client-1'});
const project = buildProject({
  id: 'project-1',
  status: 'delivered',
  deliveryDate: '2027-01-08',
  deliveredAt: '2027-01-08',
});
const draft = buildDocument();

async function launchWithDocuments(...documents) {
  const {store, services} = await launchStore({
    plan: 'pro',
    collections: {
      profile: [buildProfile()],
      client: [client],
      project: [project],
      document: documents,
    },
  });
  return {
    services,
    dispatch: store.dispatch,
    getDocuments: () => selectDocuments(store.getState()),
    getProject: () => selectProject(store.getState(), project.id),
    getSharedFile: () => services.shareSheet.state.getValue().sharedFile,
  };
}

test('a client’s first document is in the language of the interface', async () => {
  const {dispatch} = await launchWithDocuments();

  expect(dispatch(createUnsavedDraft(project.id, 'quote')).language).toBe('en');
});

test('a later document is in the language of the client’s last one', async () => {
  const {dispatch} = await launchWithDocuments(buildDocument({language: 'ja'}));

  expect(dispatch(createUnsavedDraft(project.id, 'quote')).language).toBe('ja');
});

test('saving a draft stores the totals of its lines', async () => {
  const {dispatch, getDocuments} = await launchWithDocuments(draft);

  dispatch(
    saveDraft({...draft, lines: [buildDocumentLine({unitPrice: 12345})]}),
  );

  expect(getDocuments()).toMatchObject([
    {subtotal: 12345, tax: 1234, total: 13579},
  ]);
});

test('a late save does not change a document that has been sent', async () => {
  const {dispatch, getDocuments} = await launchWithDocuments(draft);
  dispatch(sendDraft(draft));

  dispatch(saveDraft({...draft, notes: 'Late edit'}));

  expect(getDocuments()).toMatchObject([{status: 'sent', notes: ''}]);
});

test('a late save does not restore a deleted draft', async () => {
  const {dispatch, getDocuments} = await launchWithDocuments(draft);
  dispatch(deleteDraft(draft));

  dispatch(saveDraft(draft));

  expect(getDocuments()).toEqual([]);
});

test('a new draft is not saved into a deleted project', async () => {
  const {dispatch, getDocuments} = await launchWithDocuments();
  dispatch(deleteProject(project));

  dispatch(saveDraft(draft));

  expect(getDocuments()).toEqual([]);
});

test('one undo reverts both the sent invoice and its project', async () => {
  const {dispatch, getDocuments, getProject} = await launchWithDocuments(draft);
  const {undoPatches} = dispatch(sendDraft(draft, {amountExTax: 90000}));

  dispatch(undoCommit(undoPatches));

  expect(getDocuments()).toEqual([{...draft, updatedAt: expect.any(Number)}]);
  expect(getProject()).toEqual({...project, updatedAt: expect.any(Number)});
});

test('reissuing voids the invoice and adds a draft with the next number', async () => {
  const invoice = buildDocument({status: 'sent'});
  const {dispatch, getDocuments} = await launchWithDocuments(invoice);

  dispatch(reissueDocument(invoice));

  expect(getDocuments()).toMatchObject([
    {number: 'I-2027-001', status: 'void'},
    {number: 'I-2027-002', status: 'draft'},
  ]);
});

test('converting a quote keeps the quote', async () => {
  const quote = buildDocument({type: 'quote', status: 'sent'});
  const {dispatch, getDocuments} = await launchWithDocuments(quote);

  dispatch(convertQuote(quote));

  expect(getDocuments()).toMatchObject([quote, {type: 'invoice'}]);
});

describe('exportDocumentPdf', () => {
  function renameParties(dispatch) {
    dispatch(saveClient(client, {name: 'Midori Works'}));
    dispatch(
      commitRecords({profile: [buildProfile({businessName: 'Studio Umi'})]}),
    );
  }

  test('names the file after the type, number and client', async () => {
    const {dispatch, getSharedFile} = await launchWithDocuments(draft);

    await dispatch(exportDocumentPdf(draft));

    expect(getSharedFile()).toMatchObject({
      name: '請求書_I-2027-001_Aoba_Design.pdf',
      mimeType: 'application/pdf',
    });
  });

  test('prints a draft again with the current names', async () => {
    const {dispatch, getSharedFile} = await launchWithDocuments(draft);
    await dispatch(exportDocumentPdf(draft));
    renameParties(dispatch);

    await dispatch(exportDocumentPdf(draft));

    expect(getSharedFile().text).toMatch(/Midori Works.*Studio Umi/s);
  });

  test('prints a sent invoice with the names that it was sent with', async () => {
    const {dispatch, getDocuments, getSharedFile} = await launchWithDocuments(
      draft,
    );
    dispatch(sendDraft(draft));
    renameParties(dispatch);

    await dispatch(exportDocumentPdf(getDocuments()[0]));

    expect(getSharedFile().text).toMatch(/Aoba Design.*Studio Sora/s);
  });

  test('rejects if the PDF was not written', async () => {
    const {dispatch, services} = await launchWithDocuments(draft);
    services.fileSystem.state.update({isDiskFull: true});

    await expect(dispatch(exportDocumentPdf(draft))).rejects.toThrow('ENOENT');
  });
});
