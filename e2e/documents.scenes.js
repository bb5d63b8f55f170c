import {defineScenes} from './support/defineScenes';

async function openProject(phone, t, title) {
  await phone.openTab(t('common.tabs.Projects'));
  await phone.pressButton(new RegExp(title));
}

function revealDocuments(phone, t) {
  return phone
    .getControl('button', t('documents.create.invoice'))
    .evaluate(button => button.scrollIntoView({block: 'center'}));
}

defineScenes(
  'invoice editor',
  async ({phone, t, vocabulary, dataset, captureScene}) => {
    await phone.launchApp({dataset, plan: 'pro'});
    await openProject(phone, t, vocabulary.activeTitles[0]);
    await phone.pressButton(t('documents.create.invoice'));
    await captureScene('document-editor');
    await phone.pressButton(t('documents.lines.add'));
    await phone.fillField(t('documents.lines.quantity'), '1.2345');
    await phone.pressButton(t('documents.lines.save'));
    await captureScene('document-line-errors');
    await phone.pressControl('radio', t('documents.lines.discount'));
    await phone.fillField(t('documents.lines.unitPrice'), '５，０００');
    await phone.fillField(t('documents.lines.quantity'), '1');
    await captureScene('document-line-discount');
    await phone.pressButton(t('documents.lines.save'));
    await phone.pressControl('switch', t('projects.withholding'));
    await captureScene('document-editor-totals');
    await phone.pressButton(new RegExp(t('documents.addNote')));
    await phone.fillField(t('documents.note'), vocabulary.projectNotes);
    await captureScene('document-note');
    await phone.pressButton(t('common.save'));
    await phone.pressControl('radio', t('documents.languages.ja'));
    await captureScene('document-editor-end');
    await phone.fillField(t('documents.number'), 'I-2027-001');
    await captureScene('document-duplicate-number');
  },
);

defineScenes(
  'sent invoice',
  async ({phone, t, vocabulary, dataset, captureScene}) => {
    await phone.launchApp({dataset, plan: 'pro'});
    await openProject(phone, t, vocabulary.activeTitles[1]);
    await phone.pressButton(/I-2027-001/);
    await captureScene('document-sent');
    await phone.updateFake('pdfRenderer', {isFailing: true});
    await phone.pressButton(t('documents.exportPdf'));
    await captureScene('document-export-failed');
    await phone.updateFake('pdfRenderer', {isFailing: false});
    await phone.pressButton(t('common.retry'));
    await captureScene('document-share-sheet');
    await phone.pressButton('Dismiss');
    await phone.pressButton(t('documents.markPaid'));
    await captureScene('document-paid');
    await phone.pressButton(t('common.more'));
    await captureScene('document-menu');
    await phone.pressButton(new RegExp(t('documents.void')));
    await captureScene('document-void-question');
    await phone.pressButton(t('documents.void'));
    await captureScene('document-void');
    await phone.pressButton(t('documents.reissue'));
    await phone.pressButton(t('common.back'));
    await revealDocuments(phone, t);
    await captureScene('project-documents');
  },
);

defineScenes(
  'quote to invoice',
  async ({phone, t, vocabulary, dataset, captureScene}) => {
    await phone.launchApp({dataset, plan: 'pro'});
    await openProject(phone, t, vocabulary.activeTitles[3]);
    await phone.pressButton(t('documents.create.quote'));
    await phone.pressButton(/×/);
    await phone.fillField(t('documents.lines.quantity'), '0.8');
    await phone.pressButton(t('documents.lines.save'));
    await phone.pressButton(t('documents.markSent'));
    await captureScene('document-quote-sent');
    await phone.pressButton(t('documents.convert'));
    await captureScene('document-converted');
    await phone.pressButton(t('documents.markSent'));
    await captureScene('document-replace-question');
    await phone.pressButton(t('documents.send.replace'));
    await captureScene('document-amount-question');
  },
);

defineScenes('first invoice', async ({phone, t, vocabulary, captureScene}) => {
  await phone.launchApp({plan: 'pro'});
  await phone.pressButton(t('projects.add'));
  await phone.fillField(t('projects.title'), vocabulary.activeTitles[0]);
  await phone.pressButton(new RegExp(t('clients.add')));
  await phone.fillField(t('clients.name'), vocabulary.clientNames[0]);
  await phone.pressButton(t('clients.save'));
  await phone.fillField(t('projects.amount'), '50000');
  await phone.pressButton(t('projects.save'));
  await openProject(phone, t, vocabulary.activeTitles[0]);
  await phone.pressButton(t('documents.create.invoice'));
  await phone.pressButton(t('documents.exportPdf'));
  await captureScene('document-profile-question');
  await phone.pressButton(t('common.cancel'));
  await phone.pressButton(/×/);
  await phone.pressButton(t('common.delete'));
  await captureScene('document-no-lines');
});

defineScenes(
  'documents without Pro',
  async ({phone, t, vocabulary, dataset, captureScene}) => {
    await phone.launchApp({dataset});
    await openProject(phone, t, vocabulary.activeTitles[3]);
    await revealDocuments(phone, t);
    await captureScene('project-documents-locked');
    await phone.pressButton(/I-2026-/);
    await captureScene('document-lapsed');
  },
);
