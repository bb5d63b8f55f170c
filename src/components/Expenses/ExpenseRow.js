import {useNavigation} from '@react-navigation/native';
import Paperclip from 'lucide-react-native/icons/paperclip';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText, ListRow} from '~components/Common';
import {usePalette} from '~context/PaletteContext';
import {formatYen} from '~domain/money';
import {CATEGORY_APPEARANCE} from './categoryAppearance';

function ReceiptMarker() {
  const {t} = useTranslation();
  const palette = usePalette();
  return (
    <View style={styles.receiptMarker}>
      <Paperclip size={12} color={palette.secondaryText} />
      <AppText variant="small" color="secondaryText">
        {t('expenses.receipt.label')}
      </AppText>
    </View>
  );
}

function ExpenseRowView({expense, detail}) {
  const navigation = useNavigation();
  const {t} = useTranslation();
  // Without a memo, the category is the title.
  const [title, ...subtitleParts] = [
    expense.memo,
    t(`expenses.categories.${expense.category}`),
    detail,
  ].filter(Boolean);

  return (
    <ListRow
      {...CATEGORY_APPEARANCE[expense.category]}
      title={title}
      subtitle={subtitleParts.join(' · ')}
      trailing={
        <View style={styles.trailing}>
          <AppText weight="semibold">{formatYen(expense.amount)}</AppText>
          {expense.receiptPath !== null && <ReceiptMarker />}
        </View>
      }
      onPress={() =>
        navigation.navigate('ExpenseForm', {expenseId: expense.id})
      }
    />
  );
}

/** A row that opens `expense`. `detail` is optional text that follows the category. */
export const ExpenseRow = memo(ExpenseRowView);

const styles = StyleSheet.create({
  trailing: {alignItems: 'flex-end'},
  receiptMarker: {flexDirection: 'row', alignItems: 'center', gap: 3},
});
