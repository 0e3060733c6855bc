import type { Translation } from '../../translation';
import type { fieldTypes as english } from '../en/fieldTypes';

export const fieldTypes: Translation<typeof english> = {
  text: '텍스트',
  tags: '태그',
  amount: '금액',
  number: '숫자',
  date: '날짜',
  alertDate: '알림 날짜',
  phone: '전화번호',
  email: '이메일',
  url: 'URL',
  photo: '사진',
  dropdown: '드롭다운',
  switch: '스위치',
  checkbox: '체크박스',
};
