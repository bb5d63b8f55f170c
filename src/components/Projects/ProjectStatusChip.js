import {useTranslation} from 'react-i18next';
import {StatusChip} from '~components/Common';

const STATUS_TONES = {
  ordered: 'slate',
  in_progress: 'blue',
  delivered: 'orange',
  invoiced: 'purple',
  paid: 'green',
  completed: 'slate',
};

export function ProjectStatusChip({status}) {
  const {t} = useTranslation();
  return (
    <StatusChip
      label={t(`projects.statuses.${status}`)}
      tone={STATUS_TONES[status]}
    />
  );
}
