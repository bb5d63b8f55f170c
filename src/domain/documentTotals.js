import Big from 'big.js';
import sumBy from 'lodash/sumBy';
import {calculateTax, calculateWithholding, TAX_RATES} from './money';

/** The rate whose lines a qualified invoice must mark (軽減税率). */
export const REDUCED_TAX_RATE = 8;

/** Returns `quantity` × `unitPrice` in whole yen, in decimal arithmetic. Halves round away from zero. */
export function calculateLineTotal({quantity, unitPrice}) {
  // `|| 0` converts -0 to 0.
  return (
    new Big(quantity).times(unitPrice).round(0, Big.roundHalfUp).toNumber() || 0
  );
}

function calculateRateTotals(lineTotals) {
  const usedRates = TAX_RATES.filter(taxRate =>
    lineTotals.some(({line}) => line.taxRate === taxRate),
  );
  return usedRates.map(taxRate => {
    const subtotal = sumBy(
      lineTotals.filter(({line}) => line.taxRate === taxRate),
      'amount',
    );
    return {taxRate, subtotal, tax: calculateTax(subtotal, taxRate)};
  });
}

/** Returns the totals of `lines`. Tax is rounded down once per rate, and withholding once per document. */
export function calculateDocumentTotals(lines) {
  const lineTotals = lines.map(line => ({
    line,
    amount: calculateLineTotal(line),
  }));
  const rateTotals = calculateRateTotals(lineTotals);
  const subtotal = sumBy(rateTotals, 'subtotal');
  const tax = sumBy(rateTotals, 'tax');
  const total = subtotal + tax;
  const withholding = calculateWithholding(
    sumBy(
      lineTotals.filter(({line}) => line.isWithholdingEnabled),
      'amount',
    ),
  );
  return {
    rateTotals,
    subtotal,
    tax,
    total,
    withholding,
    amountDue: total - withholding,
  };
}

/** Returns the amount that `document` shows most prominently: a quote's total, or an invoice's amount due. */
export function getHeadlineAmount({type, total, withholding}) {
  return type === 'quote' ? total : total - withholding;
}
