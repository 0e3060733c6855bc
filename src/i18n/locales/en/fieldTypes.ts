import type { FieldType } from '../../../domain/field';

export const fieldTypes = {
  text: 'Text',
  tags: 'Tags',
  amount: 'Amount',
  number: 'Number',
  date: 'Date',
  alertDate: 'Alert date',
  phone: 'Phone',
  email: 'Email',
  url: 'URL',
  photo: 'Photo',
  dropdown: 'Dropdown',
  switch: 'Switch',
  checkbox: 'Checkbox',
} satisfies Record<FieldType, string>;
