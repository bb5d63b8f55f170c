import {useNavigation} from '@react-navigation/native';
import JapaneseYen from 'lucide-react-native/icons/japanese-yen';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import {ActionButton, AppText, EmptyView, TextButton} from '~components/Common';
import {AddProjectButton} from '~components/Projects/AddProjectButton';
import {usePalette} from '~context/PaletteContext';
import {useHasClients} from '~hooks/useHome';

// On a shorter screen, the illustration would push the first button out of view.
const MIN_ILLUSTRATED_HEIGHT = 660;

export function WelcomeView() {
  const navigation = useNavigation();
  const {t} = useTranslation();
  const palette = usePalette();
  const isShortScreen = useSafeAreaFrame().height < MIN_ILLUSTRATED_HEIGHT;
  const hasClients = useHasClients();

  return (
    <>
      <EmptyView
        icon={isShortScreen ? null : JapaneseYen}
        title={t('home.welcomeTitle')}
        message={t('home.welcomeMessage')}>
        {!hasClients && (
          <ActionButton
            label={t('home.addFirstClient')}
            onPress={() => navigation.navigate('ClientForm')}
          />
        )}
        <AddProjectButton variant={hasClients ? 'primary' : 'outline'} />
      </EmptyView>
      <View style={styles.note}>
        <ShieldCheck size={16} color={palette.secondaryText} />
        <AppText
          variant="caption"
          color="secondaryText"
          style={styles.noteText}>
          {t('home.storedLocally')}
        </AppText>
      </View>
      {!hasClients && (
        <TextButton
          label={t('home.restoreFromCloud')}
          onPress={() => navigation.navigate('Cloud')}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  noteText: {flexShrink: 1},
});
