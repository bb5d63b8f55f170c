import {useState} from 'react';
import {shallowEqual, useDispatch, useSelector} from 'react-redux';
import {isLiveRecord} from '~domain/records';
import {
  selectHasDuplicateNumber,
  selectNextDocumentNumber,
  selectStoredDocument,
} from '~redux/selectors/documentSelectors';
import {
  selectProject,
  selectProjectDocuments,
} from '~redux/selectors/recordSelectors';
import {createUnsavedDraft} from '~redux/thunks/documentThunks';

export function useProjectDocuments(projectId) {
  return useSelector(
    state => selectProjectDocuments(state, projectId),
    shallowEqual,
  );
}

/**
 * Returns document `documentId`, or a new draft of `type` for project `projectId`, which is unsaved
 * until it is first used. Returns undefined once the document or its project is deleted.
 */
export function useDocument({documentId, projectId, type}) {
  const dispatch = useDispatch();
  const [unsavedDraft] = useState(() =>
    documentId ? undefined : dispatch(createUnsavedDraft(projectId, type)),
  );
  return useSelector(state => {
    const document =
      selectStoredDocument(state, documentId ?? unsavedDraft?.id) ??
      unsavedDraft;
    const isLive =
      document &&
      isLiveRecord(document) &&
      selectProject(state, document.projectId);
    return isLive ? document : undefined;
  });
}

export function useIsDocumentSaved({id}) {
  return useSelector(state => selectStoredDocument(state, id) !== undefined);
}

export function useHasDuplicateNumber(document) {
  return useSelector(state => selectHasDuplicateNumber(state, document));
}

export function useNextDocumentNumber(document) {
  return useSelector(state => selectNextDocumentNumber(state, document));
}
