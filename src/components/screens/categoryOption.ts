import type { Category } from '../../domain/category';
import { toIconName } from '../primitives/Icon';
import type { Option } from './OptionList';

export function toCategoryOption({ id, name, icon, color }: Category): Option<string> {
  return { value: id, label: name, icon: toIconName(icon), iconColor: color };
}
