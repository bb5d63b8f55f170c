import {useMemo, useState} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {OptionSheet} from '~components/Common';
import {PickerButton} from '~components/Form';
import {useFormatters} from '~hooks/useFormatters';
import {useProject, useProjectEntries} from '~hooks/useProjects';

function ProjectSheet({value, onSelect, onClose}) {
  const {t} = useTranslation();
  const {formatShortDate} = useFormatters();
  const entries = useProjectEntries();
  const options = useMemo(
    () => [
      {value: null, label: t('expenses.noProject')},
      ...entries.map(({project: {id, title, deliveryDate}, clientName}) => ({
        value: id,
        label: title,
        // A monthly retainer repeats its title, so the delivery date tells its projects apart.
        description: deliveryDate
          ? `${clientName} · ${formatShortDate(deliveryDate)}`
          : clientName,
      })),
    ],
    [entries, formatShortDate, t],
  );

  return (
    <OptionSheet
      title={t('expenses.chooseProject')}
      options={options}
      value={value}
      onSelect={onSelect}
      onClose={onClose}
    />
  );
}

/** Links the expense to a project. A deleted project reads as none, but its id is kept in case it is restored. */
export function ProjectField({form}) {
  const {t} = useTranslation();
  const {field} = useController({control: form.control, name: 'projectId'});
  const project = useProject(field.value);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <PickerButton
        label={t('expenses.projectLabel')}
        valueText={project?.title}
        placeholder={t('expenses.noProject')}
        isOptional
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ProjectSheet
          value={project?.id ?? null}
          onSelect={field.onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
