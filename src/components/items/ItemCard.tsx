import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';

import type { FieldMatch, ListedItem } from '../../domain/searchMatch';
import { radii, spacing } from '../../theme/tokens';
import { Cell } from '../lists/Cell';
import { Badge } from '../primitives/Badge';
import { Checkbox } from '../primitives/Checkbox';
import { HighlightedText } from '../primitives/HighlightedText';
import { IconButton } from '../primitives/IconButton';
import { Text } from '../primitives/Text';
import { ItemCover } from './ItemCover';
import { useCardContent } from './useCardContent';

/** Handlers receive the item's id, so that one stable function serves every card of a list. */
interface ItemCardProps {
  item: ListedItem;
  /** Any boolean shows the selection circle. */
  isSelected?: boolean;
  onPress?: (itemId: string) => unknown;
  onLongPress?: (itemId: string) => void;
  /** Adds the Restore button. */
  onRestore?: (itemId: string) => unknown;
}

/** A row of a Group or GroupCell. It holds no state, so a list can recycle it for another item. */
export const ItemCard = memo(function ItemCard({
  item,
  isSelected,
  onPress,
  onLongPress,
  onRestore,
}: ItemCardProps) {
  const { t } = useTranslation();
  const { category, detail, badge } = useCardContent(item);
  const { id, title, fieldMatch } = item;
  const isSelectable = isSelected !== undefined;
  const detailLabel = fieldMatch ? `${fieldMatch.label}: ${fieldMatch.snippet}` : detail;
  const handleLongPress = onLongPress && (() => onLongPress(id));

  return (
    <Cell
      role={isSelectable ? 'checkbox' : 'button'}
      label={[title, category?.name, detailLabel, badge?.label].filter(Boolean).join(', ')}
      aria-checked={isSelected}
      accessibilityActions={onLongPress ? [{ name: 'longpress', label: t('common.select') }] : []}
      onAccessibilityAction={handleLongPress}
      onPress={onPress && (() => onPress(id))}
      onLongPress={handleLongPress}
      leading={
        <>
          {isSelectable && <Checkbox shape="circle" isChecked={isSelected} />}
          <ItemCover photoId={item.coverPhotoId} category={category} />
        </>
      }
      control={
        onRestore && (
          <IconButton
            icon="restore"
            label={t('trash.restoreNamed', { title })}
            onPress={() => onRestore(id)}
          />
        )
      }
    >
      <HighlightedText
        text={title}
        query={item.highlightText}
        weight="semiBold"
        numberOfLines={2}
      />
      <CategoryLine>
        {category && <CategoryDot $color={category.color} />}
        <CategoryName variant="caption" tone="secondary" numberOfLines={1}>
          {category?.name}
        </CategoryName>
        {badge && (
          <BadgeContainer>
            <Badge {...badge} />
          </BadgeContainer>
        )}
      </CategoryLine>
      {fieldMatch ? <FieldMatchLine {...fieldMatch} /> : <DetailLine detail={detail} />}
    </Cell>
  );
});

function DetailLine({ detail }: { detail: string }) {
  if (detail === '') return null;
  return (
    <Text variant="secondary" numberOfLines={1}>
      {detail}
    </Text>
  );
}

function FieldMatchLine({ label, snippet, highlightText }: FieldMatch) {
  return (
    <Text variant="secondary" numberOfLines={2}>
      {label}: <HighlightedText variant="secondary" text={snippet} query={highlightText} />
    </Text>
  );
}

const CategoryLine = styled.View`
  flex-direction: row;
  align-items: center;
  gap: ${spacing.xs}px;
`;

const CategoryDot = styled.View<{ $color: string }>`
  width: 7px;
  height: 7px;
  border-radius: ${radii.pill}px;
  background-color: ${({ $color }) => $color};
`;

const CategoryName = styled(Text)`
  flex: 1;
`;

// On the category's line, the badge leaves the title and the values their full width. The margin
// keeps that line as high as one without a badge.
const BadgeContainer = styled.View`
  max-width: 80%;
  margin: -1px 0;
`;
