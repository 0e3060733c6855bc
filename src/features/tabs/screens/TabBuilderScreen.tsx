import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, ScrollScreen } from '../../../components/screens/Screen';
import { EmptyState } from '../../../components/states/EmptyState';
import { QueryContent } from '../../../components/states/QueryContent';
import type { SavedTab } from '../../../domain/savedTab';
import { createTabDraft, type TabDraft } from '../../../domain/tabDraft';
import type { ScreenProps } from '../../../navigation/types';
import { useServices } from '../../../services/ServicesContext';
import { useListTabsQuery } from '../api';
import { TabForm } from '../components/TabForm';

export function TabBuilderScreen({ route: { params = {} } }: ScreenProps<'TabBuilder'>) {
  const tabsQuery = useListTabsQuery();

  if (params.tabId === undefined) return <NewTabForm initial={params.initial} />;
  return (
    <Screen>
      <QueryContent query={tabsQuery}>
        {tabs => <StoredTabForm tab={tabs.find(({ id }) => id === params.tabId)} />}
      </QueryContent>
    </Screen>
  );
}

function NewTabForm({ initial }: { initial?: Partial<TabDraft> }) {
  const { clock } = useServices();
  const [initialDraft] = useState(() => ({ ...createTabDraft(clock.now()), ...initial }));
  return <TabForm initialDraft={initialDraft} isNew />;
}

function StoredTabForm({ tab }: { tab: SavedTab | undefined }) {
  const { t } = useTranslation();
  // A tab that this screen deletes stays visible while the screen closes.
  const [initialDraft] = useState(tab);

  if (!initialDraft) {
    return (
      <ScrollScreen>
        <EmptyState icon="filter-variant-remove" title={t('errors.tabNotFound')} />
      </ScrollScreen>
    );
  }
  return <TabForm initialDraft={initialDraft} isNew={false} />;
}
