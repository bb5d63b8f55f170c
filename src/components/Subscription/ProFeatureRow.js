import {ListRow, StatusChip} from '~components/Common';
import {useGatedNavigation} from '~hooks/useGatedNavigation';
import {useIsPro} from '~hooks/useIsPro';

/** A ListRow with a Pro chip for a free user. Without `onPress`, it opens `routeName`, or the Paywall with `reason`. */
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
