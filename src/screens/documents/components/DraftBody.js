import {memo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import ReorderableList from 'react-native-reorderable-list';
import {EstimateNotice, SectionHeading, SwitchRow} from '~components/Common';
import {useDragHandleGesture} from '~components/Reorder/DragHandle';
import {MAX_LINE_COUNT} from '~domain/schemas/document';
import {useDraftLines} from '~hooks/useDraftLines';
import {useProject} from '~hooks/useProjects';
import {DraftDetailsCard} from './DraftDetailsCard';
import {DraftOptionsCard} from './DraftOptionsCard';
import {lineListStyles} from './lineListStyles';
import {EditableLineRow} from './LineRow';
import {LineSheet} from './LineSheet';
import {TotalsCard} from './TotalsCard';

/** The editor's fields. The lines are the scrolling list, and the other cards are its header and footer. */
export const DraftBody = memo(function DraftBodyView({form, type, projectId}) {
  const {t} = useTranslation();
  const project = useProject(projectId);
  const {lines, saveLine, removeLine, moveLine, setWithholding} =
    useDraftLines(form);
  const panGesture = useDragHandleGesture();
  // null while the sheet is closed; `line` is undefined for a new line.
  const [sheet, setSheet] = useState(null);

  const isFull = lines.length >= MAX_LINE_COUNT;
  const isWithholdingEnabled =
    lines.length > 0
      ? lines.some(line => line.isWithholdingEnabled)
      : Boolean(project?.isWithholdingEnabled);

  const header = (
    <View style={lineListStyles.header}>
      <DraftDetailsCard form={form} type={type} clientId={project?.clientId} />
      <SectionHeading
        title={t('documents.lines.heading')}
        detail={isFull && t('documents.lines.full', {max: MAX_LINE_COUNT})}
        actionLabel={t('documents.lines.add')}
        onAction={isFull ? undefined : () => setSheet({})}
      />
    </View>
  );
  const footer = (
    <View style={lineListStyles.footer}>
      <TotalsCard type={type} lines={lines}>
        <SwitchRow
          title={t('projects.withholding')}
          subtitle={t('projects.withholdingHint')}
          value={isWithholdingEnabled}
          isDisabled={lines.length === 0}
          onChange={setWithholding}
        />
      </TotalsCard>
      <DraftOptionsCard form={form} type={type} />
      <EstimateNotice />
    </View>
  );

  return (
    <>
      <ReorderableList
        data={lines}
        keyExtractor={line => line.id}
        renderItem={({item, index}) => (
          <EditableLineRow
            line={item}
            index={index}
            isLast={index === lines.length - 1}
            onEdit={() => setSheet({line: item})}
            onMove={moveLine}
          />
        )}
        onReorder={({from, to}) => moveLine(from, to)}
        panGesture={panGesture}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        contentContainerStyle={lineListStyles.content}
        keyboardShouldPersistTaps="handled"
        // On Android, clipping detaches a focused input that scrolls out of view.
        removeClippedSubviews={false}
      />
      {sheet && (
        <LineSheet
          line={sheet.line}
          defaults={{taxRate: project?.taxRate, isWithholdingEnabled}}
          language={form.getValues('language')}
          onSave={saveLine}
          onRemove={removeLine}
          onClose={() => setSheet(null)}
        />
      )}
    </>
  );
});
