import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {ActionButton, AppText, IconTile} from '~components/Common';
import {Overlay} from '~components/Overlay/Overlay';
import {createStylesHook} from '~context/PaletteContext';
import {RADII} from '~theme/metrics';

export function ConfirmDialog({
  icon,
  tone = 'blue',
  title,
  message,
  actions,
  cancelLabel,
  onClose,
}) {
  const styles = useStyles();
  const {t} = useTranslation();
  const cancelDialog = () => onClose(null);

  return (
    <Overlay placement="center" label={title} onDismiss={cancelDialog}>
      <ScrollView
        style={styles.dialog}
        contentContainerStyle={styles.content}
        bounces={false}>
        <IconTile icon={icon} tone={tone} size={56} isRound />
        <AppText
          variant="section"
          align="center"
          role="heading"
          style={styles.title}>
          {title}
        </AppText>
        <AppText color="secondaryText" align="center">
          {message}
        </AppText>
        <View style={styles.actions}>
          {actions.map(({value, label, variant}) => (
            <ActionButton
              key={label}
              label={label}
              variant={variant}
              onPress={() => onClose(value)}
            />
          ))}
          <ActionButton
            label={cancelLabel ?? t('common.cancel')}
            variant={actions.length > 0 ? 'plain' : 'primary'}
            onPress={cancelDialog}
          />
        </View>
      </ScrollView>
    </Overlay>
  );
}

const useStyles = createStylesHook(palette => ({
  dialog: {
    flexGrow: 0,
    alignSelf: 'center',
    width: '100%',
    maxWidth: 340,
    marginBottom: 40,
    borderRadius: RADII.sheet,
    backgroundColor: palette.surface,
  },
  content: {
    alignItems: 'center',
    paddingHorizontal: 20,
    paddingTop: 24,
    paddingBottom: 20,
  },
  title: {marginTop: 14, marginBottom: 6},
  actions: {alignSelf: 'stretch', gap: 8, marginTop: 20},
}));
