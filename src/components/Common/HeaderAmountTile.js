import {View} from 'react-native';
import {createStylesHook} from '~context/PaletteContext';
import {AppText} from './AppText';
import {FittedAmount} from './FittedAmount';

/** A labelled amount on the navy header. */
export function HeaderAmountTile({label, amount, color = 'headerText'}) {
  return (
    <View accessible style={useStyles().tile}>
      <AppText variant="caption" color="headerSecondaryText">
        {label}
      </AppText>
      <FittedAmount amount={amount} variant="section" color={color} />
    </View>
  );
}

const useStyles = createStylesHook(palette => ({
  tile: {
    flexGrow: 1,
    paddingHorizontal: 14,
    paddingVertical: 9,
    borderRadius: 12,
    backgroundColor: palette.headerTile,
  },
}));
