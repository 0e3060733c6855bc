import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Cell } from '../../../components/lists/Cell';
import { IconButton } from '../../../components/primitives/IconButton';
import { Text } from '../../../components/primitives/Text';
import { getTabFilter, type SavedTab } from '../../../domain/savedTab';
import { isTabBroken } from '../../../domain/tabReferences';
import { useCategories } from '../../../store/useCategories';
import { useToday } from '../../../store/useToday';
import { useCountItemsQuery } from '../../itemList/api';
import { describeCategory } from '../describeCondition';
import { useDeleteTab } from '../hooks/useDeleteTab';
import { TabIcon } from './TabIcon';

export function TabRow({ tab, handle }: { tab: SavedTab; handle: ReactNode }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const categories = useCategories();
  const deleteTab = useDeleteTab();
  const { data: count } = useCountItemsQuery(getTabFilter(tab, useToday()));

  const isBroken = isTabBroken(tab, categories);
  const categoryNames = new Set(
    tab.conditions.map(({ categoryId }) => describeCategory(t, categoryId, categories)),
  );
  const scope = isBroken ? t('tabs.broken.summary') : [...categoryNames].join(' · ');
  const summary = count === undefined ? scope : `${t('common.itemCount', { count })} · ${scope}`;

  return (
    <Cell
      label={`${tab.name}, ${summary}`}
      leading={<TabIcon tab={tab} />}
      control={
        <>
          <IconButton
            icon="trash-can-outline"
            tone="secondary"
            size={20}
            label={t('tabs.manage.deleteNamed', { name: tab.name })}
            onPress={() => deleteTab(tab)}
          />
          {handle}
        </>
      }
      onPress={() => navigation.navigate('TabBuilder', { tabId: tab.id })}
    >
      <Text numberOfLines={2}>{tab.name}</Text>
      <Text variant="caption" tone={isBroken ? 'warning' : 'secondary'} numberOfLines={2}>
        {summary}
      </Text>
    </Cell>
  );
}
