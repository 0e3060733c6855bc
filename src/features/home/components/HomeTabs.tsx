import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';

import { type HomeTab, listHomeTabs } from '../../../domain/homeTabs';
import type { SavedTab } from '../../../domain/savedTab';
import { useSettings } from '../../../store/useSettings';
import { useToday } from '../../../store/useToday';
import { useSelection } from '../../selection/hooks/useSelection';
import { useCountHomeTabItemsQuery } from '../api';
import { HomeActions } from './HomeActions';
import { HomeTabBar } from './HomeTabBar';
import { HomeTabContent } from './HomeTabContent';
import { TabParamListener } from './TabParamListener';

/** Each route's name is the id of its tab. */
const Tab = createBottomTabNavigator();

export function HomeTabs({ savedTabs }: { savedTabs: readonly SavedTab[] }) {
  const tabs = listHomeTabs(savedTabs, useSettings().homeSort, useToday());
  const itemCounts = useItemCounts(tabs);
  const selection = useSelection();

  function renderTabBar({ state, navigation }: BottomTabBarProps) {
    function handleTabPress(tabId: string) {
      // A list that already has focus scrolls to its top on this event.
      const target = state.routes.find(({ name }) => name === tabId)?.key;
      navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
      navigation.navigate(tabId);
    }

    if (selection.isSelecting) return null;
    return (
      <HomeTabBar
        tabs={tabs}
        activeTabId={state.routeNames[state.index]}
        itemCounts={itemCounts}
        onTabPress={handleTabPress}
      />
    );
  }

  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false, tabBarPosition: 'top' }}
      tabBar={renderTabBar}
      // The layout has the tabs' state, and unlike a tab's screen it can set the stack's header.
      layout={({ state, navigation, children }) => {
        const activeTab = tabs.find(({ id }) => id === state.routeNames[state.index]);
        return (
          <>
            {children}
            {activeTab && (
              <HomeActions
                tab={activeTab}
                itemCount={itemCounts[activeTab.id] ?? 0}
                selection={selection}
              />
            )}
            <TabParamListener
              tabIds={state.routeNames}
              onRequest={tabId => {
                selection.endSelection();
                navigation.navigate(tabId);
              }}
            />
          </>
        );
      }}
    >
      {tabs.map(tab => (
        <Tab.Screen key={tab.id} name={tab.id}>
          {() => <HomeTabContent tab={tab} selection={selection} />}
        </Tab.Screen>
      ))}
    </Tab.Navigator>
  );
}

function useItemCounts(tabs: readonly HomeTab[]): Record<string, number> {
  const filtersByTabId = Object.fromEntries(tabs.map(({ id, query }) => [id, query.filter]));
  const { data } = useCountHomeTabItemsQuery(filtersByTabId, { skip: !useIsFocused() });
  return data ?? {};
}
