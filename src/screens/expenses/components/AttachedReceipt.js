import {useNavigation} from '@react-navigation/native';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import ImageIcon from 'lucide-react-native/icons/image';
import ImageOff from 'lucide-react-native/icons/image-off';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import {useTranslation} from 'react-i18next';
import {Image, Keyboard, View} from 'react-native';
import {AppText, IconTile, TextButton, Touchable} from '~components/Common';
import {createStylesHook} from '~context/PaletteContext';
import {useReceiptImage} from '~hooks/useReceipts';
import {RADII} from '~theme/metrics';

const PLACEHOLDER_ICONS = {
  loading: ImageIcon,
  missing: CloudDownload,
  unreadable: ImageOff,
};

function Thumbnail({image}) {
  const styles = useStyles();
  const navigation = useNavigation();
  const {t} = useTranslation();

  function openPhoto() {
    Keyboard.dismiss();
    navigation.navigate('Receipt', {uri: image.uri});
  }

  if (image.status !== 'ready') {
    return (
      <View style={styles.thumbnail}>
        <IconTile icon={PLACEHOLDER_ICONS[image.status]} size={56} />
      </View>
    );
  }
  return (
    <Touchable
      aria-label={t('expenses.receipt.view')}
      onPress={openPhoto}
      style={styles.thumbnail}>
      <Image
        source={{uri: image.uri}}
        aria-label={t('expenses.receipt.photo')}
        onError={image.markUnreadable}
        style={styles.photo}
      />
      <View style={styles.badge}>
        <IconTile icon={Maximize2} size={24} isRound />
      </View>
    </Touchable>
  );
}

export function AttachedReceipt({receiptPath, onReplace, onRemove}) {
  const styles = useStyles();
  const {t} = useTranslation();
  const image = useReceiptImage(receiptPath);

  return (
    <View style={styles.row}>
      <Thumbnail image={image} />
      <View style={styles.details}>
        {image.status !== 'loading' && (
          <>
            <AppText weight="semibold">
              {t(`expenses.receipt.titles.${image.status}`)}
            </AppText>
            <AppText variant="caption" color="secondaryText">
              {t(`expenses.receipt.messages.${image.status}`)}
            </AppText>
          </>
        )}
        <View style={styles.actions}>
          <TextButton
            label={t('expenses.receipt.replace')}
            onPress={onReplace}
          />
          <TextButton
            label={t('expenses.receipt.remove')}
            color="danger"
            onPress={onRemove}
          />
        </View>
      </View>
    </View>
  );
}

const useStyles = createStylesHook(palette => ({
  row: {flexDirection: 'row', gap: 12},
  thumbnail: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 72,
    height: 84,
    overflow: 'hidden',
    borderRadius: RADII.button,
    backgroundColor: palette.tones.slate.tint,
  },
  photo: {width: '100%', height: '100%'},
  badge: {position: 'absolute', right: 4, bottom: 4},
  details: {flex: 1, justifyContent: 'flex-end'},
  actions: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 20},
}));
