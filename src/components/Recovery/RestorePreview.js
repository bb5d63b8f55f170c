import Check from 'lucide-react-native/icons/check';
import FileText from 'lucide-react-native/icons/file-text';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Undo2 from 'lucide-react-native/icons/undo-2';
import {useTranslation} from 'react-i18next';
import {AppText, ListRow, NoticeBanner, RowList} from '~components/Common';
import {
  describeRecordCounts,
  summarizeEntries,
} from '~translations/recoveryText';
import {CHANGE_APPEARANCE} from './recoveryAppearance';

function ChangeRows({diff, onOpenChanges}) {
  const {t} = useTranslation();
  const changeKinds = Object.keys(CHANGE_APPEARANCE).filter(
    changeKind => diff[changeKind].length > 0,
  );
  return (
    <RowList>
      {changeKinds.map(changeKind => (
        <ListRow
          key={changeKind}
          {...CHANGE_APPEARANCE[changeKind]}
          title={t(`recovery.changes.${changeKind}`, {
            count: diff[changeKind].length,
          })}
          subtitle={summarizeEntries(t, diff[changeKind])}
          onPress={() => onOpenChanges(changeKind)}
        />
      ))}
    </RowList>
  );
}

function Consequences({preview, isLaunchRecovery, hasSynced}) {
  const {t} = useTranslation();
  const {hasChanges, issuedDocumentCount} = preview;

  if (isLaunchRecovery) {
    return <NoticeBanner message={t('recovery.launchNotice')} />;
  }
  if (!hasChanges) {
    return (
      <NoticeBanner
        icon={Check}
        tone="green"
        message={t('recovery.sameDataNotice')}
      />
    );
  }
  return (
    <>
      {issuedDocumentCount > 0 && (
        <NoticeBanner
          icon={FileText}
          tone="orange"
          message={t('recovery.issuedNotice', {count: issuedDocumentCount})}
        />
      )}
      {hasSynced && (
        <NoticeBanner
          icon={Smartphone}
          tone="orange"
          message={t('recovery.syncNotice')}
        />
      )}
      <NoticeBanner icon={Undo2} message={t('recovery.undoNotice')} />
    </>
  );
}

/** Shows `preview`, a result of `buildRestorePreview`. `onOpenChanges` receives a key of its diff. */
export function RestorePreview({
  preview,
  isLaunchRecovery,
  hasSynced,
  onOpenChanges,
}) {
  const {t} = useTranslation();
  return (
    <>
      {preview.hasChanges && (
        <ChangeRows diff={preview.diff} onOpenChanges={onOpenChanges} />
      )}
      <Consequences
        preview={preview}
        isLaunchRecovery={isLaunchRecovery}
        hasSynced={hasSynced}
      />
      <AppText variant="caption" color="secondaryText">
        {describeRecordCounts(t, preview.recordCounts)}
      </AppText>
    </>
  );
}
