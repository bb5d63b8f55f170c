/** Returns `totals` as `{label, amount}` rows for the screen and the PDF. The last one is the amount that reaches the bank. */
export function listTotalRows(totals, type, t) {
  const rows = [
    {label: t('documents.subtotal'), amount: totals.subtotal},
    ...totals.rateTotals.map(({taxRate, tax}) => ({
      label: t('documents.taxAtRate', {taxRate}),
      amount: tax,
    })),
    {label: t('documents.total'), amount: totals.total},
  ];
  const withholdingRows = [
    {label: t('documents.withheldAmount'), amount: -totals.withholding},
    {label: t(`documents.amountDue.${type}`), amount: totals.amountDue},
  ];
  return totals.withholding > 0 ? [...rows, ...withholdingRows] : rows;
}

/** Says that the number of `document` is a duplicate, and how to correct it. */
export function describeDuplicateNumber({number, status}, t) {
  return t(
    status === 'draft'
      ? 'documents.duplicate.draftMessage'
      : 'documents.duplicate.sentMessage',
    {number},
  );
}
