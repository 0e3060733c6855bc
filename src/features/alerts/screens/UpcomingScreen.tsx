import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Header } from '../../../components/screens/Header';
import { Screen, ScrollScreen } from '../../../components/screens/Screen';
import { EmptyState } from '../../../components/states/EmptyState';
import { QueryContent } from '../../../components/states/QueryContent';
import type { UpcomingGroupName } from '../../../domain/upcoming';
import { useOpenTabRoot } from '../../../navigation/useOpenTabRoot';
import { useToday } from '../../../store/useToday';
import { useListUpcomingGroupsQuery } from '../api';
import { UpcomingList } from '../components/UpcomingList';

const PAGE_SIZE = 50;
const INITIAL_LIMITS = { overdue: 5, today: PAGE_SIZE, soon: PAGE_SIZE, later: PAGE_SIZE };

export function UpcomingScreen() {
  const { t } = useTranslation();
  const [limits, setLimits] = useState(INITIAL_LIMITS);
  const query = useListUpcomingGroupsQuery({ today: useToday(), limits });

  function handleShowMore(name: UpcomingGroupName) {
    setLimits({ ...limits, [name]: limits[name] + PAGE_SIZE });
  }

  return (
    <Screen>
      <Header title={t('alerts.title')} />
      <QueryContent query={query}>
        {groups =>
          groups.length === 0 ? (
            <NoDatesState />
          ) : (
            <UpcomingList groups={groups} onShowMore={handleShowMore} />
          )
        }
      </QueryContent>
    </Screen>
  );
}

function NoDatesState() {
  const { t } = useTranslation();
  const openTabRoot = useOpenTabRoot();
  return (
    <ScrollScreen>
      <EmptyState
        icon="bell"
        title={t('alerts.emptyTitle')}
        message={t('alerts.emptyMessage')}
        action={{ label: t('alerts.openCategories'), onPress: () => openTabRoot('Categories') }}
      />
    </ScrollScreen>
  );
}
