import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText, Card, ValueRow} from '~components/Common';
import {FieldError} from '~components/Form';
import {createStylesHook} from '~context/PaletteContext';
import {calculateDocumentTotals} from '~domain/documentTotals';
import {formatYen} from '~domain/money';
import {findTotalsFailure} from '~domain/schemas/document';
import {RADII} from '~theme/metrics';
import {listTotalRows} from '~translations/documentText';

/** The totals of `lines`, with the reason if a document cannot have them. `children` follow. */
export function TotalsCard({type, lines, children}) {
  const styles = useStyles();
  const {t} = useTranslation();
  const totals = calculateDocumentTotals(lines);
  const failure = findTotalsFailure(totals);
  const rows = listTotalRows(totals, type, t);
  const finalRow = rows.at(-1);

  return (
    <Card style={styles.card}>
      {failure && <FieldError message={t(failure.reason, failure.values)} />}
      {rows.slice(0, -1).map(({label, amount}) => (
        <ValueRow key={label} label={label} value={formatYen(amount)} />
      ))}
      <View accessible style={styles.finalRow}>
        <AppText weight="bold" style={styles.finalLabel}>
          {finalRow.label}
        </AppText>
        <AppText variant="title">{formatYen(finalRow.amount)}</AppText>
      </View>
      {children}
    </Card>
  );
}

const useStyles = createStylesHook(palette => ({
  card: {gap: 6},
  finalRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: 12,
    marginTop: 2,
    padding: 12,
    borderRadius: RADII.button,
    backgroundColor: palette.highlight,
  },
  finalLabel: {flexGrow: 1},
}));
