import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { Modal, type ModalProps } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { useNavigationLock } from '../overlays/NavigationLock';
import { OverlayHost } from '../overlays/OverlayHost';
import { usePresentationRetry } from '../overlays/usePresentationRetry';
import { useIsTaskRunning } from '../overlays/useTask';
import type { SheetController } from './useSheet';

interface ModalLayerProps extends Pick<
  ModalProps,
  'animationType' | 'backdropColor' | 'presentationStyle'
> {
  sheet: SheetController;
  /** Called for Android back and the iOS dismiss gesture. */
  onRequestClose: () => void;
  children: ReactNode;
}

/** A native modal with its own gesture root and OverlayHost. */
export function ModalLayer({ sheet, onRequestClose, children, ...modalProps }: ModalLayerProps) {
  const isTaskRunning = useIsTaskRunning();
  const { modalKey, handleShow } = usePresentationRetry();
  useNavigationLock(true);

  function handleRequestClose() {
    if (!isTaskRunning) onRequestClose();
  }

  return (
    <Modal
      key={modalKey}
      visible={sheet.isVisible}
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={handleRequestClose}
      onShow={handleShow}
      {...modalProps}
    >
      <GestureHandlerRootView>
        <BottomTabBarHeightContext value={undefined}>
          <OverlayHost modalState={sheet.isVisible ? 'open' : 'closing'}>{children}</OverlayHost>
        </BottomTabBarHeightContext>
      </GestureHandlerRootView>
      <UnmountListener onUnmount={() => void sheet.handleHidden()} />
    </Modal>
  );
}

// Modal's onDismiss is iOS-only, but on both platforms it unmounts its children once it is hidden.
function UnmountListener({ onUnmount }: { onUnmount: () => void }) {
  const handleUnmount = useEffectEvent(onUnmount);
  useEffect(() => () => handleUnmount(), []);
  return null;
}
