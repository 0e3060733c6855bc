import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';

import { PhotoImage } from '../../../components/photos/PhotoImage';
import { Icon } from '../../../components/primitives/Icon';
import { Text } from '../../../components/primitives/Text';
import { Touchable } from '../../../components/primitives/Touchable';
import type { GalleryPhoto } from '../../../domain/gallery';
import { fixedColors, radii, spacing } from '../../../theme/tokens';

interface PhotoTileProps {
  photo: GalleryPhoto;
  size: number;
  onPress: (photo: GalleryPhoto) => void;
}

export function PhotoTile({ photo, size, onPress }: PhotoTileProps) {
  const { t } = useTranslation();
  const isTrashed = photo.itemDeletedAt !== null;
  const labelKey = isTrashed ? 'gallery.trashedPhotoOf' : 'gallery.photoOf';

  return (
    <Touchable label={t(labelKey, { title: photo.itemTitle })} onPress={() => onPress(photo)}>
      <PhotoImage
        photoId={photo.id}
        style={{ width: size, height: size, borderRadius: radii.sm }}
      />
      {isTrashed && (
        <TrashBadge>
          <Icon name="trash-can-outline" size={14} color={fixedColors.white} />
          <TrashLabel variant="badge" numberOfLines={1}>
            {t('trash.title')}
          </TrashLabel>
        </TrashBadge>
      )}
    </Touchable>
  );
}

const TrashBadge = styled.View`
  position: absolute;
  bottom: ${spacing.xs}px;
  left: ${spacing.xs}px;
  max-width: 92%;
  flex-direction: row;
  align-items: center;
  gap: 2px;
  padding: 2px ${spacing.sm}px 2px 6px;
  border-radius: ${radii.pill}px;
  background-color: ${fixedColors.photoLabel};
`;

const TrashLabel = styled(Text)`
  flex-shrink: 1;
  color: ${fixedColors.white};
`;
