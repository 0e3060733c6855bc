import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';

import { Group } from '../../../components/lists/Group';
import { Icon } from '../../../components/primitives/Icon';
import { Text } from '../../../components/primitives/Text';
import type { Item } from '../../../domain/item';
import { spacing } from '../../../theme/tokens';

export type HistoryKind = 'entries' | 'changes';

export function EmptyHistory({ kind, item }: { kind: HistoryKind; item: Item }) {
  const { t } = useTranslation();
  return (
    <Group>
      <Content>
        <Icon name={kind === 'entries' ? 'chart-line' : 'history'} size={28} tone="muted" />
        <Text weight="semiBold" align="center">
          {t(`history.${kind}.emptyTitle`)}
        </Text>
        {item.deletedAt === null && (
          <Text variant="secondary" tone="secondary" align="center">
            {t(`history.${kind}.emptyMessage`)}
          </Text>
        )}
      </Content>
    </Group>
  );
}

const Content = styled.View`
  align-items: center;
  gap: ${spacing.xs}px;
  padding: ${spacing.xxl}px;
`;
