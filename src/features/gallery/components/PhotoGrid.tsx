import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { styled } from 'styled-components/native';

import { SectionHeader } from '../../../components/lists/SectionHeader';
import { useScrollProps } from '../../../components/screens/useScrollProps';
import { buildGalleryRows, type GalleryPhoto, type GalleryRow } from '../../../domain/gallery';
import { useFormatters } from '../../../i18n/useFormatters';
import { spacing } from '../../../theme/tokens';
import { PhotoTile } from './PhotoTile';

const MAX_TILE_SIZE = 136;
const GAP = spacing.xs;

interface PhotoGridProps {
  photos: GalleryPhoto[];
  onPressPhoto: (photo: GalleryPhoto) => void;
  onEndReached: () => void;
}

export function PhotoGrid({ photos, onPressPhoto, onEndReached }: PhotoGridProps) {
  const { formatMonthYear } = useFormatters();
  const scrollProps = useScrollProps({ paddingTop: 0 });
  const gridWidth = useWindowDimensions().width - 2 * spacing.lg;
  const columnCount = Math.ceil(gridWidth / MAX_TILE_SIZE);
  const tileSize = (gridWidth - (columnCount - 1) * GAP) / columnCount;
  const rows = useMemo(() => buildGalleryRows(photos, columnCount), [photos, columnCount]);

  function renderRow({ item: row }: ListRenderItemInfo<GalleryRow>) {
    if (row.kind === 'month') {
      return (
        <MonthRow>
          <SectionHeader title={formatMonthYear(row.firstDay)} />
        </MonthRow>
      );
    }
    return (
      <PhotoRow>
        {row.photos.map((photo, columnIndex) => (
          // Keyed by column, so that a recycled row reuses its image views.
          <PhotoTile key={columnIndex} photo={photo} size={tileSize} onPress={onPressPhoto} />
        ))}
      </PhotoRow>
    );
  }

  return (
    <FlashList
      {...scrollProps}
      data={rows}
      keyExtractor={row => row.key}
      getItemType={row => row.kind}
      renderItem={renderRow}
      onEndReached={onEndReached}
      onEndReachedThreshold={2}
    />
  );
}

const MonthRow = styled.View`
  padding-top: ${spacing.md}px;
`;

const PhotoRow = styled.View`
  flex-direction: row;
  gap: ${GAP}px;
  padding: 0 ${spacing.lg}px ${GAP}px;
`;
