import sumBy from 'lodash/sumBy';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {RatioBar} from '~components/Charts/RatioBar';
import {Card, SectionHeading, ValueRow} from '~components/Common';
import {formatYen} from '~domain/money';
import {LegendRow} from './LegendRow';

const MAX_NAMED_CLIENT_COUNT = 5;

function RevenueBar({label, amount, total, tone = 'blue'}) {
  return (
    <View style={styles.bar}>
      <LegendRow label={label} amount={amount} total={total} />
      <RatioBar ratio={amount / total} tone={tone} />
    </View>
  );
}

/** The largest clients' shares of `total`, and the rest as one bar. The tax return summary lists every client. */
export function ClientRevenueCard({clientRows, total}) {
  const {t} = useTranslation();
  const revenueRows = clientRows.filter(row => row.revenue > 0);
  const otherRows = revenueRows.slice(MAX_NAMED_CLIENT_COUNT);

  return (
    <Card>
      <SectionHeading title={t('reports.byClient')} />
      {revenueRows
        .slice(0, MAX_NAMED_CLIENT_COUNT)
        .map(({id, name, revenue}) => (
          <RevenueBar key={id} label={name} amount={revenue} total={total} />
        ))}
      {otherRows.length > 0 && (
        <RevenueBar
          label={t('reports.otherClients', {count: otherRows.length})}
          amount={sumBy(otherRows, 'revenue')}
          total={total}
          tone="slate"
        />
      )}
      <ValueRow
        label={t('reports.totalRevenue')}
        value={formatYen(total)}
        isEmphasized
      />
    </Card>
  );
}

const styles = StyleSheet.create({bar: {gap: 4}});
