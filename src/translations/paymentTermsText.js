import {MONTH_END_DAY} from '~domain/dates';

/** Returns a client's payment terms as a phrase, such as "月末締め翌月末払い". */
export function describePaymentTerms({closingTerms, paymentTermDays}, t) {
  if (!closingTerms) {
    return t('clients.terms.dayCount', {count: paymentTermDays});
  }
  const {closingDay, monthOffset, paymentDay} = closingTerms;
  return t('clients.terms.closing', {
    closingDay: t(
      closingDay === MONTH_END_DAY
        ? 'clients.terms.closesAtMonthEnd'
        : 'clients.terms.onDay',
      {day: closingDay},
    ),
    paymentDay: t(
      paymentDay === MONTH_END_DAY
        ? 'clients.terms.paidAtMonthEnd'
        : 'clients.terms.onDay',
      {day: paymentDay},
    ),
    month: t(`clients.terms.months.${monthOffset}`).toLowerCase(),
  });
}
