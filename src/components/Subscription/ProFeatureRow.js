import {ListRow, StatusChip} from '~components/Common';
import {useGatedNavigation} from '~hooks/useGatedNavigation';
import {useIsPro} from '~hooks/useIsPro';

/** A ListRow that opens `routeName`. For a free user it shows a Pro chip and opens the Paywall with `reason`. */
export function ProFeatureRow({reason, routeName, ...rowProps}) {
  const openGatedScreen = useGatedNavigation();
  const isPro = useIsPro();
  return (
    <ListRow
      trailing={isPro ? undefined : <StatusChip tone="orange" label="Pro" />}
      onPress={() => openGatedScreen(reason, routeName)}
      {...rowProps}
    />
  );
}
