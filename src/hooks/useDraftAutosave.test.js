import {act, renderHook} from '@testing-library/react-native';
import {Provider} from 'react-redux';
import {buildDocument} from '~dev/datasets/recordBuilders';
import {documentFormSchema} from '~domain/schemas/document';
import {launchStore} from '~test/launchStore';
import {useDraftAutosave} from './useDraftAutosave';
import {useValidatedForm} from './useValidatedForm';

const storedDraft = buildDocument();
const syncedDraft = {...storedDraft, subject: 'From the other phone'};

function useAutosavedForm(draft) {
  const form = useValidatedForm(documentFormSchema, draft);
  useDraftAutosave(form, draft);
  return form;
}

async function renderAutosavedForm() {
  const {store} = await launchStore();
  const {result, rerender} = renderHook(useAutosavedForm, {
    initialProps: storedDraft,
    wrapper: ({children}) => <Provider store={store}>{children}</Provider>,
  });
  return {form: result.current, setDraft: rerender};
}

test('a form without unsaved input takes the values of a synced draft', async () => {
  const {form, setDraft} = await renderAutosavedForm();

  setDraft(syncedDraft);

  expect(form.getValues('subject')).toBe('From the other phone');
});

test('a synced draft does not replace unsaved input', async () => {
  const {form, setDraft} = await renderAutosavedForm();
  act(() => form.setValue('subject', 'Typed here'));

  setDraft(syncedDraft);

  expect(form.getValues('subject')).toBe('Typed here');
});
