import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText, Touchable} from '~components/Common';
import {createStylesHook, usePalette} from '~context/PaletteContext';
import {TABS} from './features';

export function TabBar({state, navigation, insets}) {
  const styles = useStyles();
  const palette = usePalette();
  const {t} = useTranslation();

  function selectTab(route) {
    // The focused tab's stack listens to tabPress and returns to its first screen.
    navigation.emit({
      type: 'tabPress',
      target: route.key,
      canPreventDefault: true,
    });
    navigation.navigate(route.name);
  }

  return (
    <View role="tablist" style={[styles.bar, {paddingBottom: insets.bottom}]}>
      {TABS.map(({name, icon: Icon, badge: Badge}, index) => {
        const isSelected = state.index === index;
        const color = isSelected ? 'text' : 'secondaryText';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={isSelected}
            onPress={() => selectTab(state.routes[index])}
            style={styles.tab}>
            {isSelected && <View style={styles.indicator} />}
            <View>
              <Icon size={23} color={palette[color]} />
              {Badge && <Badge />}
            </View>
            <AppText
              variant="small"
              weight={isSelected ? 'semibold' : 'medium'}
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.1}>
              {t(`common.tabs.${name}`)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(palette => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: palette.divider,
    backgroundColor: palette.surface,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: 3,
    paddingTop: 11,
    paddingBottom: 5,
  },
  indicator: {
    position: 'absolute',
    top: 0,
    width: 46,
    height: 3,
    borderBottomLeftRadius: 3,
    borderBottomRightRadius: 3,
    backgroundColor: palette.tabIndicator,
  },
}));
