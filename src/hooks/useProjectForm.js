import {formatYen} from '~domain/money';
import {PROJECT_DEFAULTS, projectFormSchema} from '~domain/schemas/project';
import {selectProject} from '~redux/selectors/recordSelectors';
import {createProject, updateProject} from '~redux/thunks/projectThunks';
import {useClientEntries} from './useClients';
import {useCommit} from './useCommit';
import {useEditedRecord} from './useEditedRecord';
import {useValidatedForm} from './useValidatedForm';

function getNewProjectValues(client, deliveryDate) {
  return {
    ...PROJECT_DEFAULTS,
    clientId: client?.id ?? null,
    isWithholdingEnabled: client?.isWithholdingEnabled ?? false,
    amountExTax: '',
    deliveryDate,
  };
}

/**
 * Returns the form for project `projectId`, or for a new project that starts with `deliveryDate` and
 * with client `clientId` or the user's only client. `saveValues` returns the saved project, if any.
 */
export function useProjectForm({projectId, clientId, deliveryDate = null}) {
  const commitChange = useCommit();
  const project = useEditedRecord(selectProject, projectId);
  const clientEntries = useClientEntries();
  const clientEntry =
    clientEntries.length === 1
      ? clientEntries[0]
      : clientEntries.find(({id}) => id === clientId);

  const form = useValidatedForm(
    projectFormSchema,
    project
      ? {...project, amountExTax: formatYen(project.amountExTax)}
      : getNewProjectValues(clientEntry?.client, deliveryDate),
  );

  function saveValues(values) {
    return commitChange(
      project ? updateProject(project, values) : createProject(values),
    )?.project[0];
  }

  return {form, saveValues};
}
