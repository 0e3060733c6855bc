import { useContext } from 'react';
import { Snackbar } from 'react-native-paper';

import { radii, sizes, spacing } from '../../theme/tokens';
import { usePressHandler } from '../primitives/usePressHandler';
import { useBottomInset } from '../screens/useBottomInset';
import { type ActiveSnackbar, ActiveSnackbarContext } from './SnackbarProvider';

const SNACKBAR_STYLE = {
  marginHorizontal: spacing.lg,
  marginBottom: spacing.md,
  borderRadius: radii.md,
};
const ACTION_CONTENT_STYLE = { minHeight: sizes.touchTarget };

/** `clearance` is the height, from the bottom of the host, that the snackbar must leave free. */
export function SnackbarOutlet({ clearance }: { clearance: number }) {
  const snackbar = useContext(ActiveSnackbarContext);
  const bottomInset = useBottomInset();
  return (
    snackbar && (
      <SnackbarView
        key={snackbar.id}
        snackbar={snackbar}
        bottom={Math.max(clearance, bottomInset)}
      />
    )
  );
}

function SnackbarView({ snackbar, bottom }: { snackbar: ActiveSnackbar; bottom: number }) {
  const { message, action, dismiss } = snackbar;
  const handleActionPress = usePressHandler(action?.onPress);
  return (
    <Snackbar
      visible
      duration={Infinity}
      action={
        action && {
          label: action.label,
          contentStyle: ACTION_CONTENT_STYLE,
          onPress: handleActionPress,
        }
      }
      onDismiss={dismiss}
      style={SNACKBAR_STYLE}
      wrapperStyle={{ bottom, paddingBottom: 0 }}
    >
      {message}
    </Snackbar>
  );
}
