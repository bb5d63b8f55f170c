import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import {useState} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  ActionButton,
  ActionSheet,
  Columns,
  NoticeBanner,
} from '~components/Common';
import {FieldFrame} from '~components/Form';
import {useServices} from '~context/ServicesContext';
import {AttachedReceipt} from './AttachedReceipt';

const SOURCE_ICONS = {camera: Camera, library: Images};

const NOTICES_BY_PICK_STATUS = {
  picking: {tone: 'blue'},
  cancelledOrDenied: {tone: 'blue', hasSettingsButton: true},
  denied: {tone: 'red', hasSettingsButton: true},
  unavailable: {tone: 'red'},
  failed: {tone: 'red'},
};

function PickNotice({status}) {
  const {t} = useTranslation();
  const {linking} = useServices();
  const notice = NOTICES_BY_PICK_STATUS[status];
  if (!notice) {
    return null;
  }
  return (
    <NoticeBanner
      tone={notice.tone}
      message={t(`expenses.receipt.pickNotices.${status}`)}
      actionLabel={t('expenses.receipt.openSettings')}
      onAction={notice.hasSettingsButton && linking.openAppSettings}
    />
  );
}

/** Adds, replaces and removes the receipt photo of `form`. `picker` is the result of `useReceiptPicker`. */
export function ReceiptField({form, picker}) {
  const {t} = useTranslation();
  const {field} = useController({control: form.control, name: 'receiptPath'});
  const [isSourceSheetOpen, setIsSourceSheetOpen] = useState(false);
  const sourceActions = Object.entries(SOURCE_ICONS).map(([source, icon]) => ({
    icon,
    label: t(`expenses.receipt.sources.${source}`),
    onPress: () => picker.startPick(source),
  }));

  return (
    <FieldFrame label={t('expenses.receipt.label')} isOptional>
      <PickNotice status={picker.status} />
      {field.value === null ? (
        <Columns minWidth={135}>
          {sourceActions.map(action => (
            <ActionButton key={action.label} variant="outline" {...action} />
          ))}
        </Columns>
      ) : (
        <AttachedReceipt
          receiptPath={field.value}
          onReplace={() => setIsSourceSheetOpen(true)}
          onRemove={() => field.onChange(null)}
        />
      )}
      {isSourceSheetOpen && (
        <ActionSheet
          title={t('expenses.receipt.replaceTitle')}
          actions={sourceActions}
          onClose={() => setIsSourceSheetOpen(false)}
        />
      )}
    </FieldFrame>
  );
}
