import {useFieldArray} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useFeedback} from '~context/FeedbackContext';
import {MAX_LINE_COUNT} from '~domain/schemas/document';

/** Returns the `lines` of draft `form` and the actions that change them. */
export function useDraftLines(form) {
  const {t} = useTranslation();
  const {showSnackbar} = useFeedback();
  const {
    fields: lines,
    append,
    insert,
    move,
    remove,
    replace,
    update,
  } = useFieldArray({
    control: form.control,
    name: 'lines',
    // The default key name would overwrite each line's `id`.
    keyName: 'fieldKey',
  });
  const findLineIndex = ({id}) => lines.findIndex(line => line.id === id);

  function saveLine(line) {
    const index = findLineIndex(line);
    if (index === -1) {
      append(line, {shouldFocus: false});
    } else {
      update(index, line);
    }
  }

  function restoreLine(index, line) {
    if (form.getValues('lines').length < MAX_LINE_COUNT) {
      insert(index, line, {shouldFocus: false});
    }
  }

  function removeLine(line) {
    const index = findLineIndex(line);
    remove(index);
    showSnackbar({
      message: t('documents.lines.removed'),
      actionLabel: t('common.undo'),
      onAction: () => restoreLine(index, line),
    });
  }

  function setWithholding(isWithholdingEnabled) {
    replace(lines.map(line => ({...line, isWithholdingEnabled})));
  }

  return {lines, saveLine, removeLine, moveLine: move, setWithholding};
}
