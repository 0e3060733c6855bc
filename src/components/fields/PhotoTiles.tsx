import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { styled, useTheme } from 'styled-components/native';

import { fixedColors, radii, spacing } from '../../theme/tokens';
import { PhotoImage } from '../photos/PhotoImage';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';

// Four tiles fit in a group on a screen that is 375 points wide, and three at 320 points.
const TILE_SIZE = 71;

export const PhotoTileRow = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  gap: ${spacing.sm}px;
  padding: ${spacing.xs}px 0;
`;

interface PhotoTileProps {
  photoId: string;
  index: number;
  photoCount: number;
  isCover?: boolean;
  onPress: () => void;
}

export function PhotoTile({ photoId, index, photoCount, isCover, onPress }: PhotoTileProps) {
  const { t } = useTranslation();
  const position = t('common.photoPosition', { position: index + 1, total: photoCount });
  const coverLabel = t('fields.photo.cover');

  return (
    <Tile label={isCover ? `${position}, ${coverLabel}` : position} onPress={onPress}>
      <Thumbnail photoId={photoId} />
      {isCover && (
        <CoverLabel variant="badge" align="center" numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {coverLabel}
        </CoverLabel>
      )}
    </Tile>
  );
}

export function AddPhotoTile({ isBusy, onPress }: { isBusy: boolean; onPress: () => void }) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return isBusy ? (
    <Tile label={t('fields.photo.adding')} aria-busy>
      <ActivityIndicator aria-hidden color={colors.accent} />
    </Tile>
  ) : (
    <Tile label={t('fields.photo.add')} onPress={onPress}>
      <Icon name="camera-plus-outline" size={28} tone="accent" />
    </Tile>
  );
}

const Tile = styled(Touchable)`
  width: ${TILE_SIZE}px;
  height: ${TILE_SIZE}px;
  align-items: center;
  justify-content: center;
  overflow: hidden;
  border-radius: ${radii.md}px;
  background-color: ${({ theme }) => theme.tints.accent.background};
`;

const Thumbnail = styled(PhotoImage)`
  width: 100%;
  height: 100%;
`;

const CoverLabel = styled(Text)`
  position: absolute;
  right: 0;
  bottom: 0;
  left: 0;
  padding: 2px 0;
  color: ${fixedColors.white};
  background-color: ${fixedColors.photoLabel};
`;
