import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Columns, Screen} from '~components/Common';
import {createStylesHook} from '~context/PaletteContext';
import {useHasProjects} from '~hooks/useHome';
import {SPACING} from '~theme/metrics';
import {AgendaSection} from './components/AgendaSection';
import {HomeHeader} from './components/HomeHeader';
import {ReceivablesCard} from './components/ReceivablesCard';
import {WelcomeView} from './components/WelcomeView';

const OVERSCROLL_HEIGHT = 600;

/** The tall header scrolls with the content, so that a small phone has room for the agenda. */
export function HomeScreen() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const hasProjects = useHasProjects();

  return (
    <Screen>
      <ScrollView>
        <View style={styles.overscrollBackground} />
        <HomeHeader />
        <View style={styles.body}>
          {hasProjects ? (
            <>
              <Columns gap={SPACING.cardGap}>
                <ReceivablesCard status="delivered" />
                <ReceivablesCard status="invoiced" />
              </Columns>
              <AgendaSection />
            </>
          ) : (
            <WelcomeView />
          )}
        </View>
      </ScrollView>
      <View style={[styles.statusBarBackground, {height: insets.top}]} />
    </Screen>
  );
}

const useStyles = createStylesHook(palette => ({
  body: {gap: SPACING.cardGap, padding: SPACING.gutter},
  overscrollBackground: {
    height: OVERSCROLL_HEIGHT,
    marginTop: -OVERSCROLL_HEIGHT,
    backgroundColor: palette.header,
  },
  statusBarBackground: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    backgroundColor: palette.header,
  },
}));
