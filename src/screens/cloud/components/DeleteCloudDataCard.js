import Trash2 from 'lucide-react-native/icons/trash-2';
import {useTranslation} from 'react-i18next';
import {ListRow, RowCard} from '~components/Common';
import {useCloudDeletion} from '~hooks/useCloudBackups';
import {useCloudOperation, useCloudStatus} from '~hooks/useCloudStatus';
import {RowSpinner} from './RowSpinner';

export function DeleteCloudDataCard() {
  const {t} = useTranslation();
  const {isOnline} = useCloudStatus();
  const {isRunning} = useCloudOperation('deletion');
  const requestDeletion = useCloudDeletion();

  return (
    <RowCard>
      <ListRow
        icon={Trash2}
        tone="red"
        title={t('cloud.delete')}
        subtitle={t(isRunning ? 'cloud.deleting' : 'cloud.deleteHint')}
        trailing={isRunning ? <RowSpinner /> : undefined}
        isDisabled={!isOnline || isRunning}
        onPress={requestDeletion}
      />
    </RowCard>
  );
}
