import { useTranslation } from 'react-i18next';

import { Group } from '../../../components/lists/Group';
import { SelectRow } from '../../../components/lists/SelectRow';
import { listTabCategories } from '../../../domain/homeTabs';
import type { ItemSort } from '../../../domain/itemQuery';
import type { TabDraft } from '../../../domain/tabDraft';
import { isSortBroken } from '../../../domain/tabReferences';
import { useCategories } from '../../../store/useCategories';
import { getSortValue, listDirectionOptions, listSortOptions } from '../../itemList/sortOptions';

export function SortGroup({
  tab,
  onChange,
}: {
  tab: TabDraft;
  onChange: (sort: ItemSort) => void;
}) {
  const { t } = useTranslation();
  const categories = useCategories();
  const { sort } = tab;
  const sortValue = getSortValue(sort);
  const options = listSortOptions(t, listTabCategories(tab, categories));
  // The sort outlives the last condition of its field's category.
  const selectedOption = listSortOptions(t, categories).find(({ value }) => value === sortValue);
  const directionOptions = listDirectionOptions(t, sort, categories);

  function handleSortChange(newValue: string) {
    const option = options.find(({ value }) => value === newValue);
    if (option && newValue !== sortValue) onChange(option.sort);
  }

  return (
    <Group>
      <SelectRow
        title={t('home.sort.sortBy')}
        sheetTitle={t('home.sort.title')}
        options={options}
        value={sortValue}
        valueLabel={selectedOption?.label ?? t('tabs.broken.field')}
        error={isSortBroken(sort, categories) ? t('tabs.broken.sortError') : undefined}
        onChange={handleSortChange}
      />
      {directionOptions.length > 0 && (
        <SelectRow
          title={t('home.sort.order')}
          options={directionOptions}
          value={sort.direction}
          onChange={direction => onChange({ ...sort, direction })}
        />
      )}
    </Group>
  );
}
