import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Card, Columns} from '~components/Common';
import {AmountField, DateField, FormScreen, TextField} from '~components/Form';
import {LimitMeter} from '~components/Subscription/LimitMeter';
import {getMonth} from '~domain/dates';
import {FREE_LIMITS} from '~domain/limits';
import {useExpenseForm} from '~hooks/useExpenseForm';
import {useMonthExpenseCount} from '~hooks/useExpenses';
import {TEXT_STYLES} from '~theme/typography';
import {CategoryField} from './components/CategoryField';
import {ProjectField} from './components/ProjectField';
import {ReceiptField} from './components/ReceiptField';

/** Tells a free user, before Save, that the month of the form's date is full. */
function FullMonthMeter({form}) {
  const date = useWatch({control: form.control, name: 'date'});
  const usedCount = useMonthExpenseCount(getMonth(date));
  return usedCount >= FREE_LIMITS.expenses ? (
    <LimitMeter limit="expenses" usedCount={usedCount} />
  ) : null;
}

/** Route parameters are `useExpenseForm`'s. */
export function ExpenseFormScreen({route}) {
  const {t} = useTranslation();
  const {form, expense, receiptPicker, saveValues, deleteWithUndo} =
    useExpenseForm(route.params ?? {});
  const isNew = expense === undefined;

  return (
    <FormScreen
      form={form}
      title={t(isNew ? 'expenses.newTitle' : 'expenses.editTitle')}
      saveLabel={t('expenses.save')}
      savedMessage={isNew ? t('expenses.added') : undefined}
      onSave={saveValues}
      deleteLabel={t('expenses.delete')}
      onDelete={isNew ? undefined : deleteWithUndo}>
      {isNew && <FullMonthMeter form={form} />}
      <Card>
        <Columns minWidth={135}>
          <AmountField
            form={form}
            name="amount"
            label={t('expenses.amount')}
            autoFocus={isNew}
            style={styles.amount}
          />
          <DateField form={form} name="date" label={t('expenses.date')} />
        </Columns>
        <CategoryField form={form} />
      </Card>
      <Card>
        <ProjectField form={form} />
        <TextField
          form={form}
          name="memo"
          label={t('expenses.memo')}
          placeholder={t('expenses.memoPlaceholder')}
          isOptional
          multiline
          style={styles.memo}
        />
        <ReceiptField form={form} picker={receiptPicker} />
      </Card>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  amount: {fontSize: TEXT_STYLES.section.fontSize},
  memo: {minHeight: 64},
});
