import {FlashList} from '@shopify/flash-list';
import {StyleSheet, View} from 'react-native';
import {SPACING} from '~theme/metrics';

// FlashList's default keeps the visible rows still, which hides a new first row.
const VISIBLE_CONTENT_OPTIONS = {disabled: true};

function CardGap() {
  return <View style={styles.gap} />;
}

function getItemId(item) {
  return item.id;
}

/** A FlashList with the screen gutter, for items that have an `id`. It takes FlashList's props. */
export function VirtualList(listProps) {
  return (
    <FlashList
      keyExtractor={getItemId}
      ItemSeparatorComponent={CardGap}
      contentContainerStyle={styles.content}
      maintainVisibleContentPosition={VISIBLE_CONTENT_OPTIONS}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: {padding: SPACING.gutter},
  gap: {height: SPACING.cardGap},
});
