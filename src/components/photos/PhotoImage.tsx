import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { styled } from 'styled-components/native';

import { getPhotoPath, getThumbnailPath } from '../../domain/photo';
import { useServices } from '../../services/ServicesContext';
import { spacing } from '../../theme/tokens';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';

interface PhotoImageProps {
  photoId: string;
  /** `large` decodes the full file at the view's size; `zoomable` keeps every pixel. */
  variant?: 'thumbnail' | 'large' | 'zoomable';
  /** The accessibility label. Omit it when an enclosing control describes the photo. */
  label?: string;
  /** Must give the size. */
  style?: StyleProp<ViewStyle>;
}

export function PhotoImage({ photoId, variant = 'thumbnail', label, style }: PhotoImageProps) {
  const { fileSystem } = useServices();
  // An id, not a flag, because a recycled list cell receives other photos.
  const [failedPhotoId, setFailedPhotoId] = useState<string>();
  const getPath = variant === 'thumbnail' ? getThumbnailPath : getPhotoPath;

  return (
    <Frame style={style}>
      {failedPhotoId === photoId ? (
        <MissingPhoto hasCaption={variant !== 'thumbnail'} />
      ) : (
        <Image
          source={{ uri: fileSystem.getUri(getPath(fileSystem.dataDirectory, photoId)) }}
          accessible={label !== undefined}
          accessibilityLabel={label ?? ''}
          // A disk cache would keep copies of permanently deleted photos.
          cachePolicy="memory"
          recyclingKey={photoId}
          allowDownscaling={variant !== 'zoomable'}
          enforceEarlyResizing={variant === 'large'}
          onError={() => setFailedPhotoId(photoId)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </Frame>
  );
}

function MissingPhoto({ hasCaption }: { hasCaption: boolean }) {
  const { t } = useTranslation();
  return (
    <Placeholder accessible role="img" aria-label={t('common.photoMissing')}>
      <Icon name="image-off-outline" tone="secondary" />
      {hasCaption && (
        <Text variant="secondary" align="center">
          {t('common.photoMissing')}
        </Text>
      )}
    </Placeholder>
  );
}

const Frame = styled.View`
  overflow: hidden;
  background-color: ${({ theme }) => theme.colors.fill};
`;

const Placeholder = styled.View`
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: ${spacing.sm}px;
`;
