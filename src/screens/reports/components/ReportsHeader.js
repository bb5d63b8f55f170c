import Download from 'lucide-react-native/icons/download';
import {useTranslation} from 'react-i18next';
import {IconButton, ScreenHeader} from '~components/Common';

export function ReportsHeader({subtitle, onExport, children}) {
  const {t} = useTranslation();
  return (
    <ScreenHeader
      leading="back"
      title={t('home.reports')}
      subtitle={subtitle}
      actions={
        <IconButton
          icon={Download}
          label={t('reports.csv.title')}
          variant="header"
          onPress={onExport}
        />
      }>
      {children}
    </ScreenHeader>
  );
}
