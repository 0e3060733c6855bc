import { Checkbox } from '../primitives/Checkbox';
import { Switch } from '../primitives/Switch';
import { Row, type RowProps } from './Row';

interface ToggleRowProps extends Pick<
  RowProps,
  'title' | 'subtitle' | 'icon' | 'iconColor' | 'error' | 'footer' | 'isDisabled'
> {
  value: boolean;
  onChange: (value: boolean) => unknown;
}

export function SwitchRow(props: ToggleRowProps) {
  return <ToggleRow role="switch" trailing={<Switch isOn={props.value} />} {...props} />;
}

export function CheckboxRow(props: ToggleRowProps) {
  return <ToggleRow role="checkbox" trailing={<Checkbox isChecked={props.value} />} {...props} />;
}

function ToggleRow({
  value,
  onChange,
  ...rowProps
}: ToggleRowProps & Pick<RowProps, 'role' | 'trailing'>) {
  return <Row aria-checked={value} onPress={() => onChange(!value)} {...rowProps} />;
}
