import { Row, type RowProps } from '../../../components/lists/Row';
import { Checkbox } from '../../../components/primitives/Checkbox';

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
