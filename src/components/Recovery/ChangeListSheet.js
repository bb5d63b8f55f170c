import {useTranslation} from 'react-i18next';
import {
  ActionButton,
  BottomSheet,
  Divider,
  ListRow,
  RowList,
  VirtualList,
} from '~components/Common';
import {useFormatters} from '~hooks/useFormatters';
import {describeEntry, getRecordName} from '~translations/recoveryText';
import {CHANGE_APPEARANCE} from './recoveryAppearance';

const MAX_PLAIN_ENTRY_COUNT = 6;

function getEntryKey({record}) {
  return record.id;
}

/** Names every record that the diff of `preview` lists under `changeKind`. A long list is virtualized. */
export function ChangeListSheet({preview, changeKind, onClose}) {
  const {t} = useTranslation();
  const formatters = useFormatters();
  const entries = preview.diff[changeKind];
  const isLong = entries.length > MAX_PLAIN_ENTRY_COUNT;

  function getRowProps(entry) {
    const project = preview.projectsById.get(entry.record.projectId);
    return {
      ...CHANGE_APPEARANCE[changeKind],
      title: getRecordName(t, entry),
      subtitle: describeEntry(t, formatters, entry, project),
    };
  }

  return (
    <BottomSheet
      title={t(`recovery.changes.${changeKind}`, {count: entries.length})}
      subtitle={t(`recovery.changeHints.${changeKind}`)}
      onClose={onClose}
      hasList={isLong}
      footer={
        <ActionButton
          label={t('common.back')}
          variant="outline"
          onPress={onClose}
        />
      }>
      {isLong ? (
        <VirtualList
          data={entries}
          keyExtractor={getEntryKey}
          renderItem={({item}) => <ListRow {...getRowProps(item)} />}
          ItemSeparatorComponent={Divider}
          contentContainerStyle={undefined}
        />
      ) : (
        <RowList>
          {entries.map(entry => (
            <ListRow key={getEntryKey(entry)} {...getRowProps(entry)} />
          ))}
        </RowList>
      )}
    </BottomSheet>
  );
}
