import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type ScrollView, useWindowDimensions, View } from 'react-native';
import { styled } from 'styled-components/native';

import { Chip } from '../../../components/primitives/Chip';
import { ScrollingChipRow } from '../../../components/primitives/ChipRow';
import { type HomeTab, TRASH_TAB_ID } from '../../../domain/homeTabs';
import { spacing } from '../../../theme/tokens';
import { useTabMenu } from '../hooks/useTabMenu';

interface HomeTabBarProps {
  tabs: readonly HomeTab[];
  activeTabId: string | undefined;
  /** By tab id. */
  itemCounts: Record<string, number>;
  onTabPress: (tabId: string) => void;
}

export function HomeTabBar({ tabs, activeTabId, itemCounts, onTabPress }: HomeTabBarProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showTabMenu = useTabMenu();
  const { width: windowWidth } = useWindowDimensions();
  const scrollRef = useRef<ScrollView>(null);
  const tabListRef = useRef<View>(null);
  const activeChipRef = useRef<View>(null);

  function centerActiveChip(animated: boolean) {
    if (!tabListRef.current) return;
    activeChipRef.current?.measureLayout(tabListRef.current, (left, _top, width) => {
      const x = spacing.lg + left + width / 2 - windowWidth / 2;
      scrollRef.current?.scrollTo({ x: Math.max(0, x), animated });
    });
  }

  const activeIndex = tabs.findIndex(({ id }) => id === activeTabId);
  const handleActiveIndexChange = useEffectEvent(() => centerActiveChip(true));
  useEffect(() => handleActiveIndexChange(), [activeIndex]);

  return (
    <ScrollingChipRow ref={scrollRef} onContentSizeChange={() => centerActiveChip(false)}>
      <TabList ref={tabListRef} role="tablist" collapsable={false}>
        {tabs.map(({ id, savedTab }) => (
          <View key={id} ref={id === activeTabId ? activeChipRef : null} collapsable={false}>
            <Chip
              role="tab"
              label={savedTab?.name ?? t(id === TRASH_TAB_ID ? 'trash.title' : 'common.all')}
              count={itemCounts[id] === 0 ? undefined : itemCounts[id]}
              isSelected={id === activeTabId}
              onPress={() => onTabPress(id)}
              onLongPress={savedTab && (() => showTabMenu(savedTab))}
            />
          </View>
        ))}
      </TabList>
      <Chip
        icon="plus"
        tone="accent"
        label={t('tabs.newTab')}
        onPress={() => navigation.navigate('TabBuilder')}
      />
    </ScrollingChipRow>
  );
}

const TabList = styled.View`
  flex-direction: row;
  gap: ${spacing.sm}px;
`;
