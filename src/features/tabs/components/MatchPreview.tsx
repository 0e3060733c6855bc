import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ItemCard } from '../../../components/items/ItemCard';
import { Group } from '../../../components/lists/Group';
import { SectionHeader } from '../../../components/lists/SectionHeader';
import { QueryContent } from '../../../components/states/QueryContent';
import { getTabFilter, type SavedTab } from '../../../domain/savedTab';
import { useToday } from '../../../store/useToday';
import { usePreviewMatchesQuery } from '../api';

const LOADING_HEIGHT = 120;

/** The live count and the first items of an unsaved tab. */
export function MatchPreview({
  tab,
}: {
  tab: Pick<SavedTab, 'matchMode' | 'conditions' | 'sort'>;
}) {
  const { t } = useTranslation();
  const query = usePreviewMatchesQuery({ filter: getTabFilter(tab, useToday()), sort: tab.sort });

  return (
    <QueryContent query={query} loadingHeight={LOADING_HEIGHT}>
      {({ items, totalCount }) => {
        const remainingCount = totalCount - items.length;
        return (
          <>
            <View aria-live="polite">
              <SectionHeader title={t('tabs.builder.matchCount', { count: totalCount })} />
            </View>
            <Group
              placeholder={t('tabs.builder.noMatches')}
              footer={
                remainingCount > 0 ? t('tabs.builder.moreMatches', { remainingCount }) : undefined
              }
            >
              {items.map(item => (
                <ItemCard key={item.id} item={item} />
              ))}
            </Group>
          </>
        );
      }}
    </QueryContent>
  );
}
