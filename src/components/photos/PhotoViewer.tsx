import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { fitContainer, Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';
import { styled, ThemeProvider } from 'styled-components/native';

import type { Photo } from '../../domain/photo';
import { darkTheme } from '../../theme/themes';
import { fixedColors, radii, spacing } from '../../theme/tokens';
import { IconButton } from '../primitives/IconButton';
import { ModalLayer } from '../screens/ModalLayer';
import { Screen } from '../screens/Screen';
import { type SheetController, useSheet } from '../screens/useSheet';
import { PhotoCounter } from './PhotoCounter';
import { PhotoImage } from './PhotoImage';

const PAGING_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface PhotoViewerProps<Item> {
  photos: Item[];
  initialIndex: number;
  /** The counter's total, when `photos` is only the loaded part of a longer list. */
  totalCount?: number;
  /** Drawn with the dark theme. To navigate, call `close(() => navigate(...))`. */
  renderFooter?: (photo: Item, close: SheetController['close']) => ReactNode;
  onIndexChange?: (index: number) => void;
  /** Called once the viewer is hidden. Must unmount it. */
  onClose: () => void;
}

export function PhotoViewer<Item extends Pick<Photo, 'id' | 'width' | 'height'>>({
  photos,
  initialIndex,
  totalCount = photos.length,
  renderFooter,
  onIndexChange,
  onClose,
}: PhotoViewerProps<Item>) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const windowSize = useWindowDimensions();
  const sheet = useSheet(onClose);
  const galleryRef = useRef<GalleryRefType>(null);
  const [index, setIndex] = useState(initialIndex);
  const currentPhoto = photos[index];

  // Gallery keeps the first onIndexChange that it receives, so it is given only the state setter.
  const reportIndex = useEffectEvent((currentIndex: number) => onIndexChange?.(currentIndex));
  useEffect(() => {
    reportIndex(index);
  }, [index]);

  return (
    <ModalLayer
      sheet={sheet}
      animationType="fade"
      backdropColor={fixedColors.black}
      onRequestClose={() => sheet.close()}
    >
      <ThemeProvider theme={darkTheme}>
        <Screen>
          <StatusBar barStyle="light-content" />
          <Gallery
            ref={galleryRef}
            data={photos}
            initialIndex={initialIndex}
            windowSize={3}
            gap={spacing.lg}
            keyExtractor={photo => photo.id}
            renderItem={photo => (
              <PhotoImage
                photoId={photo.id}
                variant="zoomable"
                style={fitContainer(photo.width / photo.height, windowSize)}
              />
            )}
            onIndexChange={setIndex}
            onSwipe={direction => {
              if (direction === 'down') sheet.close();
            }}
          />
          <TopBar $topInset={insets.top}>
            <CloseButton
              icon="close"
              label={t('common.close')}
              tone="primary"
              onPress={() => sheet.close()}
            />
            <PhotoCounter
              index={index}
              photoCount={totalCount}
              accessible
              accessibilityRole="adjustable"
              aria-label={t('common.photoPosition', { position: index + 1, total: totalCount })}
              accessibilityActions={PAGING_ACTIONS}
              onAccessibilityAction={({ nativeEvent }) =>
                galleryRef.current?.setIndex(
                  index + (nativeEvent.actionName === 'increment' ? 1 : -1),
                )
              }
            />
          </TopBar>
          {renderFooter && currentPhoto && (
            <Footer $bottomInset={insets.bottom}>{renderFooter(currentPhoto, sheet.close)}</Footer>
          )}
        </Screen>
      </ThemeProvider>
    </ModalLayer>
  );
}

const TopBar = styled.View<{ $topInset: number }>`
  position: absolute;
  top: ${({ $topInset }) => $topInset + spacing.sm}px;
  right: ${spacing.md}px;
  left: ${spacing.md}px;
  flex-direction: row;
  align-items: center;
  justify-content: space-between;
`;

const CloseButton = styled(IconButton)`
  border-radius: ${radii.pill}px;
  background-color: ${fixedColors.photoLabel};
`;

const Footer = styled.View<{ $bottomInset: number }>`
  position: absolute;
  right: 0;
  bottom: 0;
  left: 0;
  padding: ${spacing.md}px ${spacing.lg}px ${({ $bottomInset }) => $bottomInset + spacing.md}px;
  background-color: ${fixedColors.photoLabel};
`;
