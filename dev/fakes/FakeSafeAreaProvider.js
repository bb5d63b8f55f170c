import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
} from 'react-native-safe-area-context';

const INSETS = {top: 47, right: 0, bottom: 24, left: 0};
const INITIAL_FRAME = {x: 0, y: 0, width: 390, height: 844};

/** Gives the app the insets of a phone with a status bar and a home indicator. */
export function FakeSafeAreaProvider({children}) {
  const [frame, setFrame] = useState(INITIAL_FRAME);
  return (
    <View
      style={styles.frame}
      onLayout={event => setFrame(event.nativeEvent.layout)}>
      <SafeAreaFrameContext value={frame}>
        <SafeAreaInsetsContext value={INSETS}>{children}</SafeAreaInsetsContext>
      </SafeAreaFrameContext>
    </View>
  );
}

const styles = StyleSheet.create({frame: {flex: 1}});
