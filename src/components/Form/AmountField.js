import {StyleSheet} from 'react-native';
import {formatYen, parseYen} from '~domain/money';
import {FONT_FAMILIES} from '~theme/typography';
import {TextField} from './TextField';

/** Returns `text` formatted as yen, or unchanged if it is not an amount, so that the user can correct it. */
function formatAmountText(text) {
  const amount = parseYen(text);
  return amount === null ? text : formatYen(amount);
}

/** A TextField for yen. Its form value is the typed text, which `createNumberInputSchema` reads. */
export function AmountField({style, ...fieldProps}) {
  return (
    <TextField
      inputMode="numeric"
      placeholder="¥"
      formatOnBlur={formatAmountText}
      selectTextOnFocus
      style={[styles.amount, style]}
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({amount: {fontFamily: FONT_FAMILIES.bold}});
