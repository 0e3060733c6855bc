import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';

import { Text } from '../../../components/primitives/Text';
import { TextButton } from '../../../components/primitives/TextButton';
import { toCalendarDay } from '../../../domain/calendarDay';
import type { GalleryPhoto } from '../../../domain/gallery';
import { useFormatters } from '../../../i18n/useFormatters';
import { spacing } from '../../../theme/tokens';

interface PhotoCaptionProps {
  photo: GalleryPhoto;
  onOpenItem: () => void;
}

export function PhotoCaption({ photo, onOpenItem }: PhotoCaptionProps) {
  const { t } = useTranslation();
  const dayText = useFormatters().formatDay(toCalendarDay(photo.createdAt));

  return (
    <Container>
      <Description>
        <Text weight="semiBold" numberOfLines={2}>
          {photo.itemTitle}
        </Text>
        <Text variant="caption">
          {photo.itemDeletedAt === null ? dayText : `${dayText} · ${t('trash.title')}`}
        </Text>
      </Description>
      <TextButton label={t('gallery.viewItem')} trailingIcon="chevron-right" onPress={onOpenItem} />
    </Container>
  );
}

const Container = styled.View`
  flex-direction: row;
  align-items: center;
  gap: ${spacing.md}px;
`;

const Description = styled.View`
  flex: 1;
`;
