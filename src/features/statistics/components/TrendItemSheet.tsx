import { useTranslation } from 'react-i18next';

import { OptionList } from '../../../components/screens/OptionList';
import { Sheet } from '../../../components/screens/Sheet';
import { useSheet } from '../../../components/screens/useSheet';
import { QueryContent } from '../../../components/states/QueryContent';
import type { DayRange } from '../../../domain/statistics/dayRange';
import type { Trend } from '../../../domain/statistics/report';
import { useListTrendItemsQuery } from '../api';

interface TrendItemSheetProps {
  trend: Trend;
  range: DayRange;
  /** `itemId` is null for all items. */
  onSelect: (itemId: string | null) => void;
  onClose: () => void;
}

/** Offers the items that have a value for the trend in `range`. */
export function TrendItemSheet({ trend, range, onSelect, onClose }: TrendItemSheetProps) {
  const { t } = useTranslation();
  const sheet = useSheet(onClose);
  const query = useListTrendItemsQuery({ source: trend.source, field: trend.field, range });

  function handlePress(itemId: string | null) {
    onSelect(itemId);
    sheet.close();
  }

  return (
    <Sheet sheet={sheet} title={t('statistics.trend.item')}>
      <QueryContent query={query}>
        {items => (
          <OptionList
            role="radio"
            options={[
              { value: null, label: t('statistics.trend.allItems') },
              ...items.map(({ id, title }) => ({
                value: id,
                label: title,
                section: trend.category.name,
              })),
            ]}
            selectedValues={[trend.item?.id ?? null]}
            onPress={handlePress}
          />
        )}
      </QueryContent>
    </Sheet>
  );
}
