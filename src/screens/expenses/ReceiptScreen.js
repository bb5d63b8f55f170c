import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {ScreenHeader} from '~components/Common';
import {createStylesHook} from '~context/PaletteContext';
import {ZoomableImage} from './components/ZoomableImage';

/** Shows the receipt photo at route parameter `uri`, which the form has already loaded. */
export function ReceiptScreen({route}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const {t} = useTranslation();

  return (
    <View style={[styles.screen, {paddingBottom: insets.bottom}]}>
      <ScreenHeader
        title={t('expenses.receipt.label')}
        subtitle={t('expenses.receipt.zoomHint')}
        leading="back"
      />
      <ZoomableImage
        uri={route.params.uri}
        label={t('expenses.receipt.photo')}
      />
    </View>
  );
}

const useStyles = createStylesHook(palette => ({
  screen: {flex: 1, backgroundColor: palette.photoBackground},
}));
