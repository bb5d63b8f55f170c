import {useSelector} from 'react-redux';
import {
  selectCurrentMonthEstimate,
  selectOpenAgendaItems,
  selectReceivables,
} from '~redux/selectors/homeSelectors';
import {selectClients, selectProjects} from '~redux/selectors/recordSelectors';

export function useCurrentMonthEstimate() {
  return useSelector(selectCurrentMonthEstimate);
}

export function useOpenAgendaItems() {
  return useSelector(selectOpenAgendaItems);
}

export function useReceivables(status) {
  return useSelector(state => selectReceivables(state, status));
}

export function useHasProjects() {
  return useSelector(state => selectProjects(state).length > 0);
}

export function useHasClients() {
  return useSelector(state => selectClients(state).length > 0);
}
