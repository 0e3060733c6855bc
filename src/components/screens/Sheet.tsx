import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from 'styled-components/native';

import { useConfirmDiscard } from '../overlays/useConfirmDiscard';
import { HeaderBar } from './HeaderBar';
import { ModalLayer } from './ModalLayer';
import { Screen } from './Screen';
import type { SheetController } from './useSheet';

interface SheetProps {
  sheet: SheetController;
  title: string;
  /** Asks before Cancel, back or a swipe closes the sheet. */
  isDirty?: boolean;
  cancelLabel?: string;
  doneLabel?: string;
  isDoneDisabled?: boolean;
  /** Adds the Done action. Calls `sheet.close()` when it succeeds. */
  onDone?: () => unknown;
  children: ReactNode;
}

export function Sheet({
  sheet,
  title,
  isDirty = false,
  cancelLabel,
  doneLabel,
  isDoneDisabled,
  onDone,
  children,
}: SheetProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const confirmDiscard = useConfirmDiscard();

  async function handleCancel() {
    if (sheet.isSubmitting || !sheet.isVisible) return;
    if (!isDirty || (await confirmDiscard())) sheet.close();
  }

  const doneAction = onDone && {
    label: doneLabel ?? t('common.done'),
    isPrimary: true,
    isBusy: sheet.isSubmitting,
    isDisabled: isDoneDisabled,
    onPress: () => sheet.isVisible && sheet.submitForm(onDone),
  };

  return (
    <ModalLayer
      sheet={sheet}
      animationType="slide"
      presentationStyle="pageSheet"
      backdropColor={colors.background}
      onRequestClose={() => void handleCancel()}
    >
      <Screen>
        <HeaderBar
          title={title}
          left={[{ label: cancelLabel ?? t('common.cancel'), onPress: handleCancel }]}
          right={doneAction ? [doneAction] : []}
          // An iOS page sheet starts below the status bar.
          topInset={Platform.OS === 'ios' ? 0 : insets.top}
        />
        {children}
      </Screen>
    </ModalLayer>
  );
}
