import {createSelector} from '@reduxjs/toolkit';
import {findNextMilestone} from '~domain/agenda';
import {compareDates} from '~domain/dates';
import {isActiveProject} from '~domain/projectStatus';
import {
  selectActiveProjects,
  selectClientsById,
  selectProjects,
} from './recordSelectors';

function buildEntry(project, clientsById) {
  return {
    id: project.id,
    project,
    clientName: clientsById.get(project.clientId)?.name ?? '',
  };
}

/** Returns an entry `{id, project, clientName}` for each active project, ordered by next date. */
export const selectActiveProjectEntries = createSelector(
  [selectActiveProjects, selectClientsById],
  (projects, clientsById) =>
    projects
      .map(project => ({
        project,
        nextDate: findNextMilestone(project)?.date ?? null,
      }))
      .sort((first, second) => compareDates(first.nextDate, second.nextDate))
      .map(({project}) => buildEntry(project, clientsById)),
);

/** Returns an entry for each completed project, newest first. */
export const selectCompletedProjectEntries = createSelector(
  [selectProjects, selectClientsById],
  (projects, clientsById) =>
    projects
      .filter(project => !isActiveProject(project))
      .sort((first, second) =>
        compareDates(second.completedAt, first.completedAt),
      )
      .map(project => buildEntry(project, clientsById)),
);

/** Returns the entries of all projects, active ones first. */
export const selectProjectEntries = createSelector(
  [selectActiveProjectEntries, selectCompletedProjectEntries],
  (activeEntries, completedEntries) => activeEntries.concat(completedEntries),
);
