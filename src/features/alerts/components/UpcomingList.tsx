import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';

import { ActionRow } from '../../../components/lists/ActionRow';
import { UNANCHORED_POSITION } from '../../../components/lists/contentPosition';
import { GroupCell, GroupHeader } from '../../../components/lists/Group';
import { useScrollProps } from '../../../components/screens/useScrollProps';
import type { UpcomingDate, UpcomingGroup, UpcomingGroupName } from '../../../domain/upcoming';
import { useFormatters } from '../../../i18n/useFormatters';
import { spacing } from '../../../theme/tokens';
import { useUpcomingDateMenu } from '../hooks/useUpcomingDateMenu';
import { PermissionBanner } from './PermissionBanner';
import { UpcomingDateRow } from './UpcomingDateRow';

type ListRow = { key: string; group: UpcomingGroup } & (
  { kind: 'header' | 'showMore' } | { kind: 'date'; date: UpcomingDate; index: number }
);

function listGroupRows(group: UpcomingGroup): ListRow[] {
  const rows: ListRow[] = [{ kind: 'header', key: group.name, group }];
  group.dates.forEach((date, index) =>
    rows.push({ kind: 'date', key: `${date.itemId}/${date.fieldId}`, group, date, index }),
  );
  if (group.dates.length < group.totalCount) {
    rows.push({ kind: 'showMore', key: `${group.name}/more`, group });
  }
  return rows;
}

interface UpcomingListProps {
  groups: UpcomingGroup[];
  onShowMore: (name: UpcomingGroupName) => void;
}

export function UpcomingList({ groups, onShowMore }: UpcomingListProps) {
  const { t } = useTranslation();
  const { formatCount } = useFormatters();
  const scrollProps = useScrollProps();
  const showDateMenu = useUpcomingDateMenu();

  function renderRow({ item: row }: ListRenderItemInfo<ListRow>) {
    const { name, totalCount } = row.group;
    switch (row.kind) {
      case 'header':
        return (
          <Heading $isFirst={row.group === groups[0]}>
            {t(`alerts.groups.${name}`)} · {formatCount(totalCount)}
          </Heading>
        );
      case 'date':
        return (
          <GroupCell isFirst={row.index === 0} isLast={row.index === totalCount - 1}>
            <UpcomingDateRow date={row.date} onMenuPress={showDateMenu} />
          </GroupCell>
        );
      case 'showMore':
        return (
          <GroupCell isFirst={false} isLast>
            <ActionRow
              icon="chevron-down"
              label={t('alerts.showMore')}
              onPress={() => onShowMore(name)}
            />
          </GroupCell>
        );
    }
  }

  return (
    <FlashList
      {...scrollProps}
      data={groups.flatMap(listGroupRows)}
      keyExtractor={row => row.key}
      getItemType={row => row.kind}
      renderItem={renderRow}
      maintainVisibleContentPosition={UNANCHORED_POSITION}
      ListHeaderComponent={PermissionBanner}
    />
  );
}

const Heading = styled(GroupHeader)<{ $isFirst: boolean }>`
  margin-top: ${({ $isFirst }) => ($isFirst ? 0 : spacing.lg)}px;
`;
