import {useCallback, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {EstimateNotice, VirtualList} from '~components/Common';
import {usePressThrottle} from '~hooks/usePressThrottle';
import {SPACING} from '~theme/metrics';
import {ItemCard} from './ItemCard';
import {MoveItemSheet} from './MoveItemSheet';

/** Lists agenda `items` with their actions. `header` and `footer` scroll with them, and `ref` receives the FlashList. */
export function ItemList({
  items,
  isDateShown = false,
  header,
  emptyView,
  footer,
  ref,
}) {
  // The list recycles its cards, so a card must not hold the state of the sheet.
  const [movingItem, setMovingItem] = useState(null);
  // One throttle for all cards: when a tap removes a card, the next one moves under the finger.
  const throttlePress = usePressThrottle();
  const renderItem = useCallback(
    ({item}) => (
      <ItemCard
        {...item}
        isDateShown={isDateShown}
        throttlePress={throttlePress}
        onMove={setMovingItem}
      />
    ),
    [isDateShown, throttlePress],
  );

  return (
    <>
      <VirtualList
        ref={ref}
        data={items}
        renderItem={renderItem}
        ListHeaderComponent={
          header && <View style={styles.header}>{header}</View>
        }
        ListEmptyComponent={emptyView}
        ListFooterComponent={
          <View style={styles.footer}>
            {footer}
            <EstimateNotice />
          </View>
        }
      />
      {movingItem && (
        <MoveItemSheet item={movingItem} onClose={() => setMovingItem(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: {gap: SPACING.cardGap, paddingBottom: SPACING.cardGap},
  footer: {gap: SPACING.cardGap, paddingTop: SPACING.cardGap},
});
