import {useTranslation} from 'react-i18next';
import {StatusChip} from '~components/Common';

const STATUS_TONES = {
  draft: 'slate',
  sent: 'purple',
  paid: 'green',
  void: 'red',
};

export function DocumentStatusChip({status}) {
  const {t} = useTranslation();
  return (
    <StatusChip
      label={t(`documents.statuses.${status}`)}
      tone={STATUS_TONES[status]}
    />
  );
}
