import {createSelector} from '@reduxjs/toolkit';
import countBy from 'lodash/countBy';
import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import {summarizeReceivables} from '~domain/receivables';
import {selectProjectEntries} from './projectSelectors';
import {
  selectActiveProjects,
  selectClients,
  selectIssuedInvoicesByProjectId,
  selectProjects,
} from './recordSelectors';

const selectClientsByName = createSelector([selectClients], clients =>
  sortBy(clients, client => client.name.toLowerCase()),
);

/** Returns an entry `{id, client, projectCount, amountToInvoice, amountToCollect}` for each client, ordered by name. */
export const selectClientEntries = createSelector(
  [
    selectClientsByName,
    selectProjects,
    selectActiveProjects,
    selectIssuedInvoicesByProjectId,
  ],
  (clients, projects, activeProjects, invoicesByProjectId) => {
    const projectCounts = countBy(projects, 'clientId');
    const activeProjectsByClientId = groupBy(activeProjects, 'clientId');
    return clients.map(client => {
      const sumReceivables = status =>
        summarizeReceivables(
          activeProjectsByClientId[client.id] ?? [],
          status,
          invoicesByProjectId,
        ).total;
      return {
        id: client.id,
        client,
        projectCount: projectCounts[client.id] ?? 0,
        amountToInvoice: sumReceivables('delivered'),
        amountToCollect: sumReceivables('invoiced'),
      };
    });
  },
);

export const selectClientEntry = (state, clientId) =>
  selectClientEntries(state).find(entry => entry.id === clientId);

/** Takes `(state, clientId)` and returns that client's project entries, active ones first. */
export const selectClientProjects = createSelector(
  [selectProjectEntries, (state, clientId) => clientId],
  (entries, clientId) =>
    entries.filter(({project}) => project.clientId === clientId),
);
