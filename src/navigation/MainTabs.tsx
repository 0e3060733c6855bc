import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { styled, useTheme } from 'styled-components/native';

import { Icon, type IconName } from '../components/primitives/Icon';
import { Text } from '../components/primitives/Text';
import { BAR_MAX_FONT_SCALE } from '../theme/tokens';
import { listScreens } from './listScreens';
import { TabStack } from './TabStack';
import type { FeatureRoutes, MainTabParamList, TabRootName } from './types';
import { SetBottomBarHiddenContext } from './useHideBottomBar';

const Tab = createBottomTabNavigator<MainTabParamList>();

const BAR_HEIGHT = 56;
const ICON_SIZE = 26;

const TAB_ROOT_NAMES: TabRootName[] = ['Home', 'Categories', 'Search', 'Statistics', 'Settings'];

const TAB_ICONS: Record<TabRootName, { selected: IconName; unselected: IconName }> = {
  Home: { selected: 'home-variant', unselected: 'home-variant-outline' },
  Categories: { selected: 'view-grid', unselected: 'view-grid-outline' },
  Search: { selected: 'magnify', unselected: 'magnify' },
  Statistics: { selected: 'chart-box', unselected: 'chart-box-outline' },
  Settings: { selected: 'cog', unselected: 'cog-outline' },
};

function getTabOptions(name: TabRootName, label: string): BottomTabNavigationOptions {
  const { selected, unselected } = TAB_ICONS[name];
  return {
    title: label,
    tabBarAccessibilityLabel: label,
    tabBarIcon: ({ focused }) => (
      <Icon
        name={focused ? selected : unselected}
        size={ICON_SIZE}
        tone={focused ? 'accent' : 'secondary'}
      />
    ),
    tabBarLabel: ({ focused }) => (
      <LabelContainer>
        <Text
          align="center"
          variant="tabLabel"
          tone={focused ? 'accent' : 'secondary'}
          weight={focused ? 'semiBold' : 'regular'}
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        >
          {label}
        </Text>
      </LabelContainer>
    ),
  };
}

export function MainTabs({ routes }: { routes: FeatureRoutes }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [isBarHidden, setIsBarHidden] = useState(false);
  const screens = listScreens(routes, TAB_ROOT_NAMES);

  return (
    <SetBottomBarHiddenContext value={setIsBarHidden}>
      <Tab.Navigator
        screenOptions={{
          headerShown: false,
          tabBarLabelPosition: 'below-icon',
          tabBarStyle: {
            display: isBarHidden ? 'none' : 'flex',
            height: BAR_HEIGHT + insets.bottom,
            backgroundColor: colors.surface,
            elevation: 0,
          },
        }}
      >
        {screens.map(({ name, component }) => (
          <Tab.Screen
            key={name}
            name={`${name}Tab`}
            options={getTabOptions(name, t(`navigation.tabs.${name}`))}
          >
            {() => <TabStack name={name} component={component} />}
          </Tab.Screen>
        ))}
      </Tab.Navigator>
    </SetBottomBarHiddenContext>
  );
}

// Extends into the tab's padding, so that the longest label fits on a phone 320 wide.
const LabelContainer = styled.View`
  align-self: stretch;
  margin: 0 -4px;
`;
