import {getToday} from '~domain/dates';
import {
  applyTotals,
  buildDraft,
  copyForReissue,
  copyQuoteToInvoice,
} from '~domain/documentDraft';
import {
  applyParties,
  buildPaymentBatch,
  buildSendBatch,
  buildVoidBatch,
} from '~domain/documentStatus';
import {isLiveRecord, markDeleted} from '~domain/records';
import {
  selectDocumentLanguage,
  selectStoredDocument,
  selectStoredDocuments,
} from '~redux/selectors/documentSelectors';
import {
  selectClient,
  selectProfile,
  selectProject,
  selectProjectDocuments,
} from '~redux/selectors/recordSelectors';
import {createId, createRecord} from '~services/createRecord';
import {shareDocumentPdf} from '~services/documentPdf/shareDocumentPdf';
import {commitRecords} from './recordThunks';

/** Returns what the document rules need for project `projectId`, or undefined if the project is deleted. */
function getRuleContext(state, projectId) {
  const project = selectProject(state, projectId);
  return (
    project && {
      project,
      client: selectClient(state, project.clientId),
      profile: selectProfile(state),
      projectDocuments: selectProjectDocuments(state, projectId),
      documents: selectStoredDocuments(state),
      today: getToday(),
    }
  );
}

/** Returns a draft of `type`, unless project `projectId` is deleted. It is not saved, so an unused draft takes no number. */
export function createUnsavedDraft(projectId, type) {
  return (dispatch, getState) => {
    const context = getRuleContext(getState(), projectId);
    if (!context) {
      return undefined;
    }
    const language = selectDocumentLanguage(getState(), context.client.id);
    return createRecord(
      buildDraft({...context, type, language, lineId: createId()}),
    );
  };
}

/**
 * Commits `buildBatch(context)` for `document`. A sync or a restore can send, void or delete the
 * document while an editor or a dialog holds it; the stale action then writes nothing.
 */
function commitDocumentChange(document, buildBatch) {
  return (dispatch, getState) => {
    const context = getRuleContext(getState(), document.projectId);
    const newestVersion =
      selectStoredDocument(getState(), document.id) ?? document;
    const isCurrent =
      context &&
      isLiveRecord(newestVersion) &&
      newestVersion.status === document.status;
    return dispatch(
      commitRecords(isCurrent ? buildBatch(context) : {document: []}),
    );
  };
}

export function saveDraft(draft) {
  return commitDocumentChange(draft, () => ({document: [applyTotals(draft)]}));
}

/** Marks `draft` as sent. `projectFields` are saved in the same write, so one Undo reverts both. */
export function sendDraft(draft, projectFields) {
  return commitDocumentChange(draft, context =>
    buildSendBatch({
      ...context,
      draft: applyParties(draft, context.profile, context.client),
      project: {...context.project, ...projectFields},
    }),
  );
}

export function setInvoicePaid(invoice, isPaid) {
  return commitDocumentChange(invoice, context =>
    buildPaymentBatch({...context, invoice, isPaid}),
  );
}

export function voidDocument(document) {
  return commitDocumentChange(document, context =>
    buildVoidBatch({...context, document}),
  );
}

/** Voids `document` and saves a draft copy, which is the batch's first document. */
export function reissueDocument(document) {
  return commitDocumentChange(document, context => {
    const copy = createRecord(copyForReissue(document, context.documents));
    const batch = buildVoidBatch({...context, document});
    return {...batch, document: [copy, ...batch.document]};
  });
}

export function convertQuote(quote) {
  return commitDocumentChange(quote, context => ({
    document: [createRecord(copyQuoteToInvoice({...context, quote}))],
  }));
}

export function deleteDraft(draft) {
  return commitDocumentChange(draft, () => ({
    document: [markDeleted(draft, Date.now())],
  }));
}

/** Opens the PDF of `document` in the share sheet. Rejects if it cannot be printed or stored. */
export function exportDocumentPdf(document) {
  return (dispatch, getState, services) => {
    const {profile, client} = getRuleContext(getState(), document.projectId);
    return shareDocumentPdf(services, applyParties(document, profile, client));
  };
}
