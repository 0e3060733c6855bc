import { useTranslation } from 'react-i18next';

import { ActionRow } from '../../../components/lists/ActionRow';
import { ReorderableList } from '../../../components/lists/ReorderableList';
import { Header } from '../../../components/screens/Header';
import { Screen, ScrollScreen } from '../../../components/screens/Screen';
import { EmptyState } from '../../../components/states/EmptyState';
import { QueryContent } from '../../../components/states/QueryContent';
import type { ScreenProps } from '../../../navigation/types';
import { useListTabsQuery, useReorderTabsMutation } from '../api';
import { TabRow } from '../components/TabRow';

export function ManageTabsScreen({ navigation }: ScreenProps<'ManageTabs'>) {
  const { t } = useTranslation();
  const tabsQuery = useListTabsQuery();
  const [reorderTabs] = useReorderTabsMutation();
  const openNewTab = () => navigation.navigate('TabBuilder');

  return (
    <Screen>
      <Header title={t('tabs.manage.title')} />
      <QueryContent query={tabsQuery}>
        {tabs =>
          tabs.length === 0 ? (
            <ScrollScreen>
              <EmptyState
                icon="filter-variant-plus"
                title={t('tabs.manage.emptyTitle')}
                message={t('tabs.manage.emptyMessage')}
                action={{ label: t('tabs.manage.create'), onPress: openNewTab }}
              />
            </ScrollScreen>
          ) : (
            <ReorderableList
              items={tabs}
              getKey={tab => tab.id}
              getLabel={tab => tab.name}
              renderRow={(tab, handle) => <TabRow tab={tab} handle={handle} />}
              onReorder={orderedTabs => reorderTabs(orderedTabs.map(({ id }) => id)).unwrap()}
              lastRow={<ActionRow label={t('tabs.manage.create')} onPress={openNewTab} />}
              groupFooter={t('tabs.manage.hint')}
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}
