import { useTranslation } from 'react-i18next';
import type { ViewProps } from 'react-native';
import { styled } from 'styled-components/native';

import { Icon, toIconName } from '../../../components/primitives/Icon';
import { IconTile } from '../../../components/primitives/IconTile';
import { Text } from '../../../components/primitives/Text';
import { countDaysBetween, toCalendarDay } from '../../../domain/calendarDay';
import { useFormatters } from '../../../i18n/useFormatters';
import { useToday } from '../../../store/useToday';
import { spacing } from '../../../theme/tokens';
import type { LoadedItem } from './ItemLoader';

const TILE_SIZE = 56;

interface ItemHeadingProps extends LoadedItem, Pick<ViewProps, 'onLayout'> {
  /** Draws the category's icon on a large tile, for an item without photos. */
  hasIconTile: boolean;
}

export function ItemHeading({ item, category, hasIconTile, onLayout }: ItemHeadingProps) {
  const updateText = useUpdateText(item.updatedAt);
  const icon = toIconName(category.icon);

  return (
    <Container onLayout={onLayout}>
      {hasIconTile && <IconTile icon={icon} color={category.color} size={TILE_SIZE} />}
      <Texts>
        <Text role="heading" variant="figure" selectable>
          {item.title}
        </Text>
        <CaptionLine>
          {!hasIconTile && <Icon name={icon} color={category.color} size={16} />}
          <Caption
            variant="secondary"
            tone="secondary"
          >{`${category.name} · ${updateText}`}</Caption>
        </CaptionLine>
      </Texts>
    </Container>
  );
}

function useUpdateText(updatedAt: number): string {
  const { t } = useTranslation();
  const { formatShortDay } = useFormatters();
  const today = useToday();
  const day = toCalendarDay(updatedAt);

  switch (countDaysBetween(day, today)) {
    case 0:
      return t('items.detail.updatedToday');
    case 1:
      return t('items.detail.updatedYesterday');
    default:
      return t('items.detail.updatedOn', { day: formatShortDay(day, today) });
  }
}

const Container = styled.View`
  flex-direction: row;
  gap: ${spacing.md}px;
  padding: ${spacing.xs}px ${spacing.xl}px ${spacing.lg}px;
`;

const Texts = styled.View`
  flex: 1;
  justify-content: center;
  gap: 2px;
`;

const CaptionLine = styled.View`
  flex-direction: row;
  align-items: center;
  gap: ${spacing.xs}px;
`;

const Caption = styled(Text)`
  flex-shrink: 1;
`;
