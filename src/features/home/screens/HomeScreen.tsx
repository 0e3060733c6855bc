import { Screen } from '../../../components/screens/Screen';
import { QueryContent } from '../../../components/states/QueryContent';
import { useListTabsQuery } from '../../tabs/api';
import { HomeTabs } from '../components/HomeTabs';

export function HomeScreen() {
  const tabsQuery = useListTabsQuery();
  return (
    <Screen>
      <QueryContent query={tabsQuery}>
        {savedTabs => <HomeTabs savedTabs={savedTabs} />}
      </QueryContent>
    </Screen>
  );
}
