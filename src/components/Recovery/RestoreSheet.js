import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  ActionButton,
  BottomSheet,
  LoadingView,
  NoticeBanner,
} from '~components/Common';
import {useRestore} from '~hooks/useRestore';
import {ChangeListSheet} from './ChangeListSheet';
import {FAULT_APPEARANCE} from './recoveryAppearance';
import {RestorePreview} from './RestorePreview';

function getTitleKey({readErrorCode, isRestorable}) {
  if (readErrorCode) {
    return 'recovery.refusedTitle';
  }
  return isRestorable ? 'recovery.restoreTitle' : 'recovery.sameDataTitle';
}

function RestoreBody({restore, onOpenChanges}) {
  const {t} = useTranslation();
  const {preview, readErrorCode, isLaunchRecovery, hasSynced} = restore;

  if (readErrorCode) {
    return (
      <NoticeBanner
        {...FAULT_APPEARANCE[readErrorCode]}
        message={t(`recovery.errors.${readErrorCode}`)}
      />
    );
  }
  if (!preview) {
    return <LoadingView />;
  }
  return (
    <RestorePreview
      preview={preview}
      isLaunchRecovery={isLaunchRecovery}
      hasSynced={hasSynced}
      onOpenChanges={onOpenChanges}
    />
  );
}

function RestoreFooter({restore, onClose}) {
  const {t} = useTranslation();
  const {preview, isRestorable, isRestoring, restoreErrorCode} = restore;

  if (!isRestorable) {
    return (
      <ActionButton
        label={t('common.ok')}
        variant="outline"
        onPress={onClose}
      />
    );
  }
  return (
    <>
      {restoreErrorCode && (
        <NoticeBanner
          icon={TriangleAlert}
          tone="red"
          message={t(`recovery.errors.${restoreErrorCode}`)}
        />
      )}
      <View style={styles.buttons}>
        <ActionButton
          label={t('common.cancel')}
          variant="outline"
          isDisabled={isRestoring}
          onPress={onClose}
          style={styles.cancelButton}
        />
        <ActionButton
          label={t('recovery.restore')}
          isDisabled={!preview}
          isLoading={isRestoring}
          onPress={restore.startRestore}
          style={styles.restoreButton}
        />
      </View>
    </>
  );
}

/**
 * Validates, previews and restores the snapshot file at the absolute `path`, and then offers Undo.
 * It cannot be closed during the restore. A success calls the optional `onRestored`, then `onClose`.
 */
export function RestoreSheet({path, subtitle, onRestored, onClose}) {
  const {t} = useTranslation();
  const [openChangeKind, setOpenChangeKind] = useState(null);
  const restore = useRestore(path, () => {
    onRestored?.();
    onClose();
  });

  function closeUnlessRestoring() {
    if (!restore.isRestoring) {
      onClose();
    }
  }

  return (
    <>
      <BottomSheet
        title={t(getTitleKey(restore))}
        subtitle={subtitle}
        onClose={closeUnlessRestoring}
        footer={<RestoreFooter restore={restore} onClose={onClose} />}>
        <RestoreBody restore={restore} onOpenChanges={setOpenChangeKind} />
      </BottomSheet>
      {openChangeKind && (
        <ChangeListSheet
          changeKind={openChangeKind}
          preview={restore.preview}
          onClose={() => setOpenChangeKind(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: {flexDirection: 'row', gap: 8},
  cancelButton: {flex: 2},
  restoreButton: {flex: 3},
});
