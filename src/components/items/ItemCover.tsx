import { styled } from 'styled-components/native';

import type { Category } from '../../domain/category';
import { radii } from '../../theme/tokens';
import { PhotoImage } from '../photos/PhotoImage';
import { toIconName } from '../primitives/Icon';
import { IconTile } from '../primitives/IconTile';

const COVER_SIZE = 52;

interface ItemCoverProps {
  photoId: string | null;
  category: Category | undefined;
}

/** The item's first photo, or else its category's tile. */
export function ItemCover({ photoId, category }: ItemCoverProps) {
  if (photoId !== null) return <CoverPhoto photoId={photoId} />;
  return (
    <IconTile icon={toIconName(category?.icon ?? '')} color={category?.color} size={COVER_SIZE} />
  );
}

const CoverPhoto = styled(PhotoImage)`
  width: ${COVER_SIZE}px;
  height: ${COVER_SIZE}px;
  border-radius: ${radii.md}px;
`;
