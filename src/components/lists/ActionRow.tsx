import type { Action } from '../primitives/Button';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { Cell } from './Cell';

export function ActionRow({ label, icon = 'plus-circle', ...cellProps }: Action) {
  return (
    <Cell label={label} leading={<Icon name={icon} size={22} tone="accent" />} {...cellProps}>
      <Text tone="accent">{label}</Text>
    </Cell>
  );
}
