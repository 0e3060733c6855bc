import { useTranslation } from 'react-i18next';

import { Group } from '../../../components/lists/Group';
import { Row, type RowProps } from '../../../components/lists/Row';
import { Banner } from '../../../components/primitives/Banner';
import { Icon, toIconName } from '../../../components/primitives/Icon';
import { QueryContent } from '../../../components/states/QueryContent';
import { getTabFilter, type SavedTab } from '../../../domain/savedTab';
import { useFormatters } from '../../../i18n/useFormatters';
import { useCategories } from '../../../store/useCategories';
import { useToday } from '../../../store/useToday';
import { useCategoryItemCountsQuery } from '../../categories/api';
import { useCountItemsQuery } from '../../itemList/api';
import { useListTabsQuery } from '../../tabs/api';
import { TabIcon } from '../../tabs/components/TabIcon';
import type { CsvScope } from '../operations/exportCsv';

export function ExportScopes({ onExport }: { onExport: (scope: CsvScope) => Promise<void> }) {
  const { t } = useTranslation();
  const categories = useCategories();
  const { data: itemCounts } = useCategoryItemCountsQuery();
  const tabsQuery = useListTabsQuery();

  return (
    <>
      <Banner tone="neutral" message={t('csv.export.contents')} />
      <Group header={t('csv.export.categories')}>
        {categories.map(({ id, name, icon, color }) => (
          <ScopeRow
            key={id}
            icon={toIconName(icon)}
            iconColor={color}
            title={name}
            itemCount={itemCounts && (itemCounts[id] ?? 0)}
            onPress={() => onExport({ kind: 'category', categoryId: id })}
          />
        ))}
      </Group>
      <QueryContent query={tabsQuery}>
        {tabs =>
          tabs.length > 0 && (
            <Group header={t('csv.export.tabs')}>
              {tabs.map(tab => (
                <TabRow key={tab.id} tab={tab} onPress={() => onExport({ kind: 'tab', tab })} />
              ))}
            </Group>
          )
        }
      </QueryContent>
    </>
  );
}

function TabRow({ tab, onPress }: { tab: SavedTab; onPress: () => Promise<void> }) {
  const { data: itemCount } = useCountItemsQuery(getTabFilter(tab, useToday()));
  return (
    <ScopeRow
      leading={<TabIcon tab={tab} />}
      title={tab.name}
      itemCount={itemCount}
      onPress={onPress}
    />
  );
}

function ScopeRow({ itemCount, ...rowProps }: RowProps & { itemCount: number | undefined }) {
  const { formatCount } = useFormatters();
  return (
    <Row
      value={itemCount === undefined ? undefined : formatCount(itemCount)}
      trailing={<Icon name="export-variant" size={20} tone="accent" />}
      {...rowProps}
    />
  );
}
