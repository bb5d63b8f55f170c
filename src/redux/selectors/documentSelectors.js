import {
  getNextDocumentNumber,
  hasDuplicateNumber,
} from '~domain/documentNumber';
import {selectLanguage} from './languageSelectors';
import {
  selectCollections,
  selectDocuments,
  selectProjectsById,
} from './recordSelectors';

/** Returns every document, deleted and purged ones included. */
export const selectStoredDocuments = state => selectCollections(state).document;

export const selectStoredDocument = (state, documentId) =>
  selectStoredDocuments(state).find(document => document.id === documentId);

export const selectNextDocumentNumber = (state, {type, issueDate}) =>
  getNextDocumentNumber(selectStoredDocuments(state), type, issueDate);

export const selectHasDuplicateNumber = (state, document) =>
  hasDuplicateNumber(selectDocuments(state), document);

/** Returns the language of the last document for client `clientId`, else that of the interface. */
export function selectDocumentLanguage(state, clientId) {
  const projectsById = selectProjectsById(state);
  const lastDocument = selectDocuments(state).findLast(
    document => projectsById.get(document.projectId)?.clientId === clientId,
  );
  return lastDocument?.language ?? selectLanguage(state);
}
