import { useTranslation } from 'react-i18next';

import { Inset } from '../../../components/primitives/Inset';
import { SegmentedControl } from '../../../components/primitives/SegmentedControl';
import { OptionList } from '../../../components/screens/OptionList';
import { Sheet } from '../../../components/screens/Sheet';
import { useSheet } from '../../../components/screens/useSheet';
import type { Category } from '../../../domain/category';
import type { ItemSort } from '../../../domain/itemQuery';
import { getSortValue, listDirectionOptions, listSortOptions } from '../sortOptions';

export interface SortProps {
  sort: ItemSort;
  /** The categories whose fields are offered too. */
  categories: readonly Category[];
  onSortChange: (sort: ItemSort) => unknown;
}

export function SortSheet({
  sort,
  categories,
  onSortChange,
  onClose,
}: SortProps & { onClose: () => void }) {
  const { t } = useTranslation();
  const sheet = useSheet(onClose);
  const options = listSortOptions(t, categories);
  const currentValue = getSortValue(sort);
  const directionOptions = listDirectionOptions(t, sort, categories);

  function applySort(newSort: ItemSort) {
    return sheet.submitForm(async () => {
      await onSortChange(newSort);
      sheet.close();
    });
  }

  function handleOptionPress(pressedValue: string) {
    const option = options.find(({ value }) => value === pressedValue);
    return option && pressedValue !== currentValue ? applySort(option.sort) : sheet.close();
  }

  return (
    <Sheet sheet={sheet} title={t('home.sort.title')}>
      {directionOptions.length > 0 && (
        <Inset>
          <SegmentedControl
            label={t('home.sort.order')}
            options={directionOptions}
            value={sort.direction}
            onChange={direction => applySort({ ...sort, direction })}
          />
        </Inset>
      )}
      <OptionList
        role="radio"
        options={options}
        isSearchable={false}
        selectedValues={[currentValue]}
        onPress={handleOptionPress}
      />
    </Sheet>
  );
}
