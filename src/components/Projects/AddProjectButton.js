import {useTranslation} from 'react-i18next';
import {ActionButton} from '~components/Common';
import {useGatedNavigation} from '~hooks/useGatedNavigation';

export function AddProjectButton({variant}) {
  const {t} = useTranslation();
  const openGatedScreen = useGatedNavigation();
  return (
    <ActionButton
      label={t('projects.add')}
      variant={variant}
      onPress={() => openGatedScreen('projects', 'ProjectForm')}
    />
  );
}
