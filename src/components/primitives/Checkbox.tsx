import { Icon } from './Icon';

const ICONS = {
  square: { checked: 'checkbox-marked', unchecked: 'checkbox-blank-outline' },
  circle: { checked: 'check-circle', unchecked: 'checkbox-blank-circle-outline' },
} as const;

interface CheckboxProps {
  isChecked: boolean;
  /** `circle` marks a selected list item; `square` is a form value. */
  shape?: keyof typeof ICONS;
}

/** Draws the state only. The enclosing control, such as CheckboxRow, has the role and the handler. */
export function Checkbox({ isChecked, shape = 'square' }: CheckboxProps) {
  const { checked, unchecked } = ICONS[shape];
  return <Icon name={isChecked ? checked : unchecked} tone={isChecked ? 'accent' : 'secondary'} />;
}
