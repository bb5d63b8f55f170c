import {useTranslation} from 'react-i18next';
import {
  ActionButton,
  BottomSheet,
  Divider,
  ListRow,
  VirtualList,
} from '~components/Common';
import {useFormatters} from '~hooks/useFormatters';
import {describeEntry, getRecordName} from '~translations/recoveryText';
import {CHANGE_APPEARANCE} from './recoveryAppearance';

function getEntryKey({record}) {
  return record.id;
}

/** Names every record in `entries`, the part of a diff under the key `changeKind`. */
export function ChangeListSheet({changeKind, entries, onClose}) {
  const {t} = useTranslation();
  const formatters = useFormatters();

  return (
    <BottomSheet
      title={t(`recovery.changes.${changeKind}`, {count: entries.length})}
      subtitle={t(`recovery.changeHints.${changeKind}`)}
      onClose={onClose}
      hasList
      footer={
        <ActionButton
          label={t('common.back')}
          variant="outline"
          onPress={onClose}
        />
      }>
      <VirtualList
        data={entries}
        keyExtractor={getEntryKey}
        renderItem={({item}) => (
          <ListRow
            {...CHANGE_APPEARANCE[changeKind]}
            title={getRecordName(t, item)}
            subtitle={describeEntry(t, formatters, item)}
          />
        )}
        ItemSeparatorComponent={Divider}
        contentContainerStyle={undefined}
      />
    </BottomSheet>
  );
}
