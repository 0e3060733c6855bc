/** A modal picker that is open while it is mounted. It calls `onConfirm` or `onCancel` once. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  /** A local instant. In date mode pass local noon, and read the result's local date. */
  value: Date;
  title: string;
  confirmLabel: string;
  cancelLabel: string;
  /** BCP 47 tag. */
  locale: string;
  uses24HourClock: boolean;
  onConfirm(value: Date): void;
  onCancel(): void;
}

export interface DialogButton {
  label: string;
  variant: 'cancel' | 'default' | 'destructive';
  onPress(): void;
}

export interface DialogInput {
  /** The accessibility label and the placeholder. */
  label: string;
  value: string;
  isSecure: boolean;
  errorMessage?: string;
  onChangeText(text: string): void;
  onSubmit(): void;
}

/** On iOS a dialog must be rendered inside the topmost modal. */
export interface DialogProps {
  isVisible: boolean;
  title: string;
  message?: string;
  input?: DialogInput;
  buttons: DialogButton[];
  /** Called for Android back and a press on the backdrop. */
  onRequestClose(): void;
  /** Called once the dialog has finished closing, when another modal can be presented. */
  onHidden(): void;
}
