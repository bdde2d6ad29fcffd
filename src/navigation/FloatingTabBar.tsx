import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { memo } from 'react';
import { View } from 'react-native';

import { Icon } from '../components/ui/Icon';
import { Text } from '../components/ui/Text';
import { Touchable } from '../components/ui/Touchable';
import { radii, sizes, spacing } from '../config/tokens';
import { createStyleHook } from '../hooks/createStyleHook';
import { useTranslation } from '../hooks/useTranslation';
import type { TabParamList } from './routeTypes';

export const TAB_BAR_BOTTOM_MARGIN = spacing.xs;

const TAB_ICONS = {
  Home: 'home',
  Visits: 'ticket',
  Explore: 'compass',
  Trips: 'calendar',
  Statistics: 'stats-chart',
} as const;

interface TabButtonProps extends Pick<BottomTabBarProps, 'navigation'> {
  routeKey: string;
  name: keyof TabParamList;
  isFocused: boolean;
}

const TabButton = memo(function TabButton({
  routeKey,
  name,
  isFocused,
  navigation,
}: TabButtonProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const color = isFocused ? 'primaryText' : 'textMuted';

  function openTab() {
    const event = navigation.emit({ type: 'tabPress', target: routeKey, canPreventDefault: true });
    if (!isFocused && !event.defaultPrevented) navigation.navigate(name);
  }

  return (
    <Touchable
      role="tab"
      aria-selected={isFocused}
      onPress={openTab}
      style={styles.tab}
      testID={`tab-${name}`}
    >
      <Icon name={isFocused ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`} color={color} />
      <Text
        variant="footnoteStrong"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.2}
        style={styles.label}
      >
        {t(`common.tabs.${name}`)}
      </Text>
      <View style={[styles.underline, isFocused && styles.focusedUnderline]} />
    </Touchable>
  );
});

export function FloatingTabBar({
  state,
  navigation,
  insets,
  onHeightChange,
}: BottomTabBarProps & { onHeightChange: (height: number) => void }) {
  const styles = useStyles();
  return (
    <View
      role="tablist"
      onLayout={({ nativeEvent }) =>
        onHeightChange(Math.max(sizes.tabBar, nativeEvent.layout.height))
      }
      style={[styles.bar, { bottom: insets.bottom + TAB_BAR_BOTTOM_MARGIN }]}
    >
      {state.routes.map((route, index) => (
        <TabButton
          key={route.key}
          routeKey={route.key}
          name={route.name as keyof TabParamList}
          isFocused={index === state.index}
          navigation={navigation}
        />
      ))}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  bar: {
    position: 'absolute',
    left: 14,
    right: 14,
    minHeight: sizes.tabBar,
    flexDirection: 'row',
    paddingHorizontal: spacing.xxs,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: `0 6px 22px 4px ${colors.shadow}`,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 1, paddingTop: spacing.xxs },
  label: { fontSize: 10, lineHeight: 14 },
  underline: { width: 14, height: 3, borderRadius: radii.pill },
  focusedUnderline: { backgroundColor: colors.primaryText },
}));
