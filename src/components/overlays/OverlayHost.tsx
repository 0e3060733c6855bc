import { createContext, type ReactNode, useContext, useState } from 'react';
import { styled } from 'styled-components/native';

import { useHostPosition } from './HostRegistry';
import { ModalOutlet } from './ModalQueue';
import { SnackbarOutlet } from './SnackbarOutlet';
import { TaskOutlet } from './TaskOutlet';
import { useIsScreenFocused } from './useIsScreenFocused';
import { SnackbarClearanceContext } from './useSnackbarClearance';
import { useIsTaskRunning } from './useTask';

const DepthContext = createContext(0);

interface OverlayHostProps {
  /** Set inside a React Native Modal. While it is `closing`, dialogs wait for its dismissal. */
  modalState?: 'open' | 'closing';
  children: ReactNode;
}

/**
 * Draws the overlays while its screen or modal is the topmost one, because iOS can only present
 * from the topmost view controller.
 */
export function OverlayHost({ modalState, children }: OverlayHostProps) {
  const depth = useContext(DepthContext);
  const isFocused = useIsScreenFocused();
  const isTaskRunning = useIsTaskRunning();
  const [snackbarClearance, setSnackbarClearance] = useState(0);
  const { isInnermost, isLayerRoot } = useHostPosition({
    depth,
    isModal: modalState !== undefined,
    isFocused,
  });

  return (
    <Container>
      <Container collapsable={false} aria-hidden={isInnermost && isTaskRunning}>
        <DepthContext value={depth + 1}>
          <SnackbarClearanceContext value={setSnackbarClearance}>
            {children}
          </SnackbarClearanceContext>
        </DepthContext>
      </Container>
      {isInnermost && <SnackbarOutlet clearance={snackbarClearance} />}
      {isLayerRoot && <TaskOutlet />}
      {isInnermost && modalState !== 'closing' && <ModalOutlet />}
    </Container>
  );
}

const Container = styled.View`
  flex: 1;
`;
