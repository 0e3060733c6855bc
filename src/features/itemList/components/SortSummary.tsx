import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListSummary } from '../../../components/lists/ListSummary';
import { describeSort } from '../sortOptions';
import { type SortProps, SortSheet } from './SortSheet';

/** The item count and the sort choice above a list. An empty list has neither. */
export function SortSummary({ itemCount, ...sortProps }: SortProps & { itemCount: number }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const description = describeSort(t, sortProps.sort, sortProps.categories);

  if (itemCount === 0) return null;
  return (
    <>
      <ListSummary
        text={t('common.itemCount', { count: itemCount })}
        action={{
          label: description,
          accessibilityLabel: t('home.sort.current', { description }),
          trailingIcon: 'chevron-down',
          onPress: () => setIsSheetOpen(true),
        }}
      />
      {isSheetOpen && <SortSheet {...sortProps} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
