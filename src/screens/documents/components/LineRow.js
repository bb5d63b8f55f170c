import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText, Touchable} from '~components/Common';
import {DragHandle} from '~components/Reorder/DragHandle';
import {RowDivider} from '~components/Reorder/RowDivider';
import {useMoveActions} from '~components/Reorder/useMoveActions';
import {createStylesHook} from '~context/PaletteContext';
import {calculateLineTotal} from '~domain/documentTotals';
import {formatYen} from '~domain/money';
import {RADII, SPACING} from '~theme/metrics';

/** A list cell that draws its part of one card. */
function RowSurface({index, isLast, children}) {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.row,
        index === 0 && styles.firstRow,
        isLast && styles.lastRow,
      ]}>
      {index > 0 && <RowDivider />}
      {children}
    </View>
  );
}

function LineSummary({line}) {
  const styles = useStyles();
  const {t} = useTranslation();
  const details = [
    `${line.quantity} × ${formatYen(line.unitPrice)}`,
    `${line.taxRate}%`,
    line.isWithholdingEnabled && t('documents.lines.withheld'),
  ].filter(Boolean);

  return (
    <>
      <View style={styles.texts}>
        <AppText weight="semibold">{line.description}</AppText>
        <AppText variant="caption" color="secondaryText">
          {details.join(' · ')}
        </AppText>
      </View>
      <AppText weight="semibold">{formatYen(calculateLineTotal(line))}</AppText>
    </>
  );
}

export function LineRow({line, index, isLast}) {
  const styles = useStyles();
  return (
    <RowSurface index={index} isLast={isLast}>
      <View accessible style={[styles.content, styles.readOnlyContent]}>
        <LineSummary line={line} />
      </View>
    </RowSurface>
  );
}

export function EditableLineRow({line, index, isLast, onEdit, onMove}) {
  const styles = useStyles();
  const moveActionProps = useMoveActions({index, isLast, onMove});
  return (
    <RowSurface index={index} isLast={isLast}>
      <Touchable {...moveActionProps} onPress={onEdit} style={styles.content}>
        <LineSummary line={line} />
      </Touchable>
      <DragHandle testID="line-drag-handle" />
    </RowSurface>
  );
}

const useStyles = createStylesHook(palette => ({
  row: {flexDirection: 'row', backgroundColor: palette.surface},
  firstRow: {
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
  },
  lastRow: {
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
  // The amount moves below the texts where both do not fit.
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: 12,
    paddingLeft: SPACING.cardPadding,
    paddingVertical: 11,
  },
  readOnlyContent: {paddingRight: SPACING.cardPadding},
  texts: {flexGrow: 1, flexBasis: 135},
}));
