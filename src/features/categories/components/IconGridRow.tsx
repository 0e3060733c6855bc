import { styled } from 'styled-components/native';

import { GroupCell, GroupHeader } from '../../../components/lists/Group';
import { IconTile } from '../../../components/primitives/IconTile';
import { Touchable } from '../../../components/primitives/Touchable';
import { splitIntoBatches } from '../../../domain/collections';
import { sizes, spacing } from '../../../theme/tokens';
import type { IconSection } from '../icons/createIconSearch';

const COLUMN_COUNT = 6;
const TILE_SIZE = 40;

/** One line of a section's icons, so that the list can virtualize a long section. */
interface GridRow extends IconSection {
  isFirst: boolean;
  isLast: boolean;
}

export function splitIntoGridRows(section: IconSection): GridRow[] {
  return splitIntoBatches(section.icons, COLUMN_COUNT).map((icons, index, batches) => ({
    title: section.title,
    icons,
    isFirst: index === 0,
    isLast: index === batches.length - 1,
  }));
}

interface IconGridRowProps {
  row: GridRow;
  selectedIcon: string;
  color: string;
  onSelect: (icon: string) => void;
}

export function IconGridRow({ row, selectedIcon, color, onSelect }: IconGridRowProps) {
  const { title, icons, isFirst, isLast } = row;
  return (
    <Container $isLast={isLast}>
      {isFirst && <GroupHeader>{title}</GroupHeader>}
      <GroupCell isFirst={isFirst} isLast={isLast}>
        <Line $isFirst={isFirst} $isLast={isLast}>
          {icons.map(({ name, label }, columnIndex) => (
            <TileButton
              // An index key lets FlashList recycle the tiles.
              key={columnIndex}
              role="radio"
              label={label}
              aria-checked={name === selectedIcon}
              onPress={() => onSelect(name)}
            >
              <Tile
                icon={name}
                color={color}
                size={TILE_SIZE}
                $isSelected={name === selectedIcon}
              />
            </TileButton>
          ))}
        </Line>
      </GroupCell>
    </Container>
  );
}

const Container = styled.View<{ $isLast: boolean }>`
  padding-bottom: ${({ $isLast }) => ($isLast ? spacing.lg : 0)}px;
`;

const Line = styled.View<{ $isFirst: boolean; $isLast: boolean }>`
  flex-direction: row;
  padding: 0 ${spacing.xs}px;
  padding-top: ${({ $isFirst }) => ($isFirst ? spacing.sm : 0)}px;
  padding-bottom: ${({ $isLast }) => ($isLast ? spacing.sm : 0)}px;
`;

const TileButton = styled(Touchable)`
  width: ${100 / COLUMN_COUNT}%;
  height: ${sizes.row}px;
  align-items: center;
  justify-content: center;
`;

const Tile = styled(IconTile)<{ $isSelected: boolean }>`
  border-width: ${({ $isSelected }) => ($isSelected ? 2 : 0)}px;
  border-color: ${({ color }) => color};
`;
