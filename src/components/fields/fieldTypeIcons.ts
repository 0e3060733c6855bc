import type { FieldType } from '../../domain/field';
import type { IconName } from '../primitives/Icon';

export const FIELD_TYPE_ICONS: Record<FieldType, IconName> = {
  text: 'format-title',
  tags: 'tag-outline',
  amount: 'cash',
  number: 'numeric',
  date: 'calendar-blank-outline',
  alertDate: 'bell-outline',
  phone: 'phone-outline',
  email: 'email-outline',
  url: 'link-variant',
  photo: 'image-outline',
  dropdown: 'form-dropdown',
  switch: 'toggle-switch-outline',
  checkbox: 'checkbox-marked-outline',
};
