import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Group } from '../../../components/lists/Group';
import { RadioRow } from '../../../components/lists/RadioRow';
import { toCategoryOption } from '../../../components/screens/categoryOption';
import { MultiOptionSheet, OptionSheet } from '../../../components/screens/OptionSheet';
import type { BackupScope } from '../../../domain/backup/backupScope';
import { getRequired, indexById } from '../../../domain/collections';
import { useFormatters } from '../../../i18n/useFormatters';
import { useCategories } from '../../../store/useCategories';
import { tileColors } from '../../../theme/tokens';
import { useCategoryItemCountsQuery } from '../../categories/api';
import { useListTabsQuery } from '../../tabs/api';

interface ScopeGroupProps {
  scope: BackupScope;
  onChange: (scope: BackupScope) => void;
}

export function ScopeGroup({ scope, onChange }: ScopeGroupProps) {
  const { t } = useTranslation();
  const { formatCount } = useFormatters();
  const categories = useCategories();
  const { data: itemCounts } = useCategoryItemCountsQuery();
  const { data: tabs } = useListTabsQuery();
  const [isCategorySheetOpen, setIsCategorySheetOpen] = useState(false);
  const [isTabSheetOpen, setIsTabSheetOpen] = useState(false);

  const categoryIds = scope.kind === 'categories' ? scope.categoryIds : [];
  const categoryNames = categories
    .filter(({ id }) => categoryIds.includes(id))
    .map(({ name }) => name);
  const tab = scope.kind === 'tab' ? scope.tab : undefined;
  const hasNoTabs = tabs?.length === 0;

  return (
    <>
      <Group header={t('backup.export.scope')} footer={t('backup.export.trashNote')}>
        <RadioRow
          icon="archive"
          iconColor={tileColors.indigo}
          title={t('backup.export.allItems')}
          subtitle={t('backup.export.allItemsHint')}
          isSelected={scope.kind === 'all'}
          onPress={() => onChange({ kind: 'all' })}
        />
        <RadioRow
          icon="view-grid"
          iconColor={tileColors.orange}
          title={t('backup.export.categories')}
          subtitle={categoryNames.join(t('backup.counts.separator'))}
          isSelected={scope.kind === 'categories'}
          onPress={() => setIsCategorySheetOpen(true)}
        />
        <RadioRow
          icon="filter-variant"
          iconColor={tileColors.teal}
          title={t('backup.export.tab')}
          subtitle={hasNoTabs ? t('backup.export.noTabs') : tab?.name}
          isSelected={scope.kind === 'tab'}
          isDisabled={hasNoTabs}
          onPress={() => setIsTabSheetOpen(true)}
        />
      </Group>
      {isCategorySheetOpen && (
        <MultiOptionSheet
          title={t('backup.contents.categories')}
          options={categories.map(category => ({
            ...toCategoryOption(category),
            detail: itemCounts && formatCount(itemCounts[category.id] ?? 0),
          }))}
          values={categoryIds}
          isRequired
          onDone={selectedIds => onChange({ kind: 'categories', categoryIds: selectedIds })}
          onClose={() => setIsCategorySheetOpen(false)}
        />
      )}
      {isTabSheetOpen && tabs && (
        <OptionSheet
          title={t('backup.export.tabs')}
          options={tabs.map(({ id, name }) => ({
            value: id,
            label: name,
            icon: 'filter-variant',
            iconColor: tileColors.teal,
          }))}
          value={tab?.id}
          onSelect={tabId => onChange({ kind: 'tab', tab: getRequired(indexById(tabs), tabId) })}
          onClose={() => setIsTabSheetOpen(false)}
        />
      )}
    </>
  );
}
