import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import {useTranslation} from 'react-i18next';
import {EmptyView, Screen, ScreenHeader, ScrollBody} from '~components/Common';

/** Shown when a newer version of the app wrote the stored data. It offers nothing that could replace that data. */
export function UpdateRequiredScreen() {
  const {t} = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('launch.title')} />
      <ScrollBody>
        <EmptyView
          icon={CircleArrowUp}
          title={t('launch.newerVersion.title')}
          message={t('launch.newerVersion.message')}
        />
      </ScrollBody>
    </Screen>
  );
}
