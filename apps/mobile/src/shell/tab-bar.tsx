import type { BottomTabBarProps } from 'expo-router/js-tabs';
import Footprints from 'lucide-react-native/icons/footprints';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import MoonStar from 'lucide-react-native/icons/moon-star';
import UserRound from 'lucide-react-native/icons/user-round';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Row } from '../ui/layout';
import { Text } from '../ui/text';
import { useTheme } from '../ui/theme';
import { Touchable } from '../ui/touchable';
import { getRouteAccent } from './route-accent';

export const TABS = [
  { routeName: 'index', labelKey: 'tabs.attendance', icon: MapPinCheck },
  { routeName: 'worship', labelKey: 'tabs.worship', icon: MoonStar },
  { routeName: 'run', labelKey: 'tabs.run', icon: Footprints },
  { routeName: 'tools', labelKey: 'tabs.tools', icon: Wrench },
  { routeName: 'profile', labelKey: 'tabs.profile', icon: UserRound },
] as const;

export function TabBar({ state, insets, navigateToTab }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Row
      role="tablist"
      style={[
        styles.bar,
        { paddingBottom: insets.bottom, backgroundColor: colors.surface, borderColor: colors.divider },
      ]}
    >
      {state.routes.map((route, index) => {
        const tab = TABS.find(({ routeName }) => routeName === route.name);
        if (!tab) return null;
        const accent = getRouteAccent(route.name);
        const isSelected = index === state.index;
        const color = isSelected ? accent : 'textSecondary';
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            // The label barely scales, so at large text sizes iOS enlarges it on a long press.
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={t(tab.labelKey)}
            onPress={() => navigateToTab(route.key)}
            style={styles.tab}
          >
            <View
              style={[
                styles.indicator,
                { backgroundColor: isSelected ? colors[`${accent}Tint`] : colors.surface },
              ]}
            >
              <tab.icon size={22} color={colors[color]} />
            </View>
            <Text variant="captionStrong" color={color} numberOfLines={1} maxFontSizeMultiplier={1.2}>
              {t(tab.labelKey)}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: 4, borderTopWidth: StyleSheet.hairlineWidth },
  tab: { flexGrow: 1, alignItems: 'center', gap: 2, paddingVertical: 8 },
  indicator: { paddingHorizontal: 16, paddingVertical: 4, borderRadius: 15 },
});
