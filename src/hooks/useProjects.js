import {useSelector} from 'react-redux';
import {
  selectActiveProjectEntries,
  selectCompletedProjectEntries,
  selectProjectEntries,
} from '~redux/selectors/projectSelectors';
import {
  selectIssuedInvoice,
  selectProject,
} from '~redux/selectors/recordSelectors';

export function useProject(projectId) {
  return useSelector(state => selectProject(state, projectId));
}

export function useIssuedInvoice(projectId) {
  return useSelector(state => selectIssuedInvoice(state, projectId));
}

export function useProjectEntries() {
  return useSelector(selectProjectEntries);
}

export function useActiveProjectEntries() {
  return useSelector(selectActiveProjectEntries);
}

export function useCompletedProjectEntries() {
  return useSelector(selectCompletedProjectEntries);
}
