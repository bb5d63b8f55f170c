import {useNavigation} from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import X from 'lucide-react-native/icons/x';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createStylesHook} from '~context/PaletteContext';
import {HEIGHTS, RADII, SPACING} from '~theme/metrics';
import {AppText} from './AppText';
import {IconButton} from './IconButton';
import {WriteErrorBanner} from './WriteErrorBanner';

const LEADING_ICONS = {back: ArrowLeft, close: X};

const MAX_LARGE_TITLE_COLUMNS = 19;

/** A Japanese character is about as wide as two Latin ones. */
function isLongTitle(title) {
  const wideCharacterCount = title.match(/[^ -~]/g)?.length ?? 0;
  return title.length + wideCharacterCount > MAX_LARGE_TITLE_COLUMNS;
}

function Titles({title, subtitle, isCompact}) {
  return (
    <>
      <AppText
        variant={isCompact ? 'section' : 'title'}
        color="headerText"
        role="heading"
        numberOfLines={2}>
        {title}
      </AppText>
      {Boolean(subtitle) && (
        <AppText
          variant="caption"
          color="headerSecondaryText"
          numberOfLines={2}>
          {subtitle}
        </AppText>
      )}
    </>
  );
}

/**
 * The navy header. `leading` is 'back' or 'close', `actions` end the title row, and `children` follow it.
 * `heading` is an element that replaces `title` and `subtitle`.
 */
export function ScreenHeader({
  title,
  subtitle,
  heading,
  leading,
  actions,
  children,
}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const {t} = useTranslation();

  return (
    <>
      <View style={[styles.header, {paddingTop: insets.top + 6}]}>
        <View style={styles.titleRow}>
          {leading && (
            <IconButton
              icon={LEADING_ICONS[leading]}
              label={t(`common.${leading}`)}
              variant="headerPlain"
              onPress={navigation.goBack}
              style={styles.leadingButton}
            />
          )}
          <View style={styles.titles}>
            {heading ?? (
              <Titles
                title={title}
                subtitle={subtitle}
                isCompact={Boolean(actions) && isLongTitle(title)}
              />
            )}
          </View>
          {actions}
        </View>
        {children}
      </View>
      <WriteErrorBanner />
    </>
  );
}

const useStyles = createStylesHook(palette => ({
  header: {
    gap: 10,
    paddingHorizontal: SPACING.headerGutter,
    paddingBottom: 16,
    borderBottomLeftRadius: RADII.header,
    borderBottomRightRadius: RADII.header,
    backgroundColor: palette.header,
  },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: HEIGHTS.touchTarget,
  },
  leadingButton: {marginLeft: -12, marginRight: -8},
  titles: {flex: 1},
}));
