import { FlashList } from '@shopify/flash-list';
import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Inset } from '../../../components/primitives/Inset';
import { SearchBar } from '../../../components/primitives/SearchBar';
import { KeyboardScreen } from '../../../components/screens/Screen';
import { Sheet } from '../../../components/screens/Sheet';
import { useScrollProps } from '../../../components/screens/useScrollProps';
import { useSheet } from '../../../components/screens/useSheet';
import { NoResultsState } from '../../../components/states/EmptyState';
import { createIconSearch } from '../icons/createIconSearch';
import { IconGridRow, splitIntoGridRows } from './IconGridRow';

interface IconSheetProps {
  value: string;
  color: string;
  onSelect: (icon: string) => void;
  onClose: () => void;
}

export function IconSheet({ value, color, onSelect, onClose }: IconSheetProps) {
  const { t } = useTranslation();
  const sheet = useSheet(onClose);
  const scrollProps = useScrollProps({ hasKeyboardInset: true, paddingTop: 0 });
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const searchIcons = useMemo(() => createIconSearch(t), [t]);
  const rows = useMemo(
    () => searchIcons(deferredQuery).flatMap(splitIntoGridRows),
    [searchIcons, deferredQuery],
  );

  function handleSelect(icon: string) {
    onSelect(icon);
    sheet.close();
  }

  return (
    <Sheet sheet={sheet} title={t('categories.editor.icon')}>
      <KeyboardScreen>
        <Inset>
          <SearchBar
            label={t('categories.editor.searchIcons')}
            value={query}
            onChangeText={setQuery}
          />
        </Inset>
        <FlashList
          // A new key resets the scroll position for each query.
          key={deferredQuery}
          {...scrollProps}
          data={rows}
          getItemType={row => (row.isFirst ? 'titledRow' : 'row')}
          ListEmptyComponent={<NoResultsState />}
          renderItem={({ item: row }) => (
            <IconGridRow row={row} selectedIcon={value} color={color} onSelect={handleSelect} />
          )}
        />
      </KeyboardScreen>
    </Sheet>
  );
}
