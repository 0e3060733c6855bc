import { Checkbox } from '../primitives/Checkbox';
import { Row, type RowProps } from './Row';

export function RadioRow({ isSelected, ...rowProps }: RowProps & { isSelected: boolean }) {
  return (
    <Row
      role="radio"
      aria-checked={isSelected}
      trailing={<Checkbox shape="circle" isChecked={isSelected} />}
      {...rowProps}
    />
  );
}
