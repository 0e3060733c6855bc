import type { Translation } from '../../translation';
import type { validation as english } from '../en/validation';

export const validation: Translation<typeof english> = {
  required: '入力が必要です',
  tooLong: '{{max, number}}文字以内で入力してください',
  invalidEmail: 'name@example.com の形式で入力してください',
  invalidUrl: 'https://example.com の形式で入力してください',
  invalidPhone: '数字、スペース、+ - ( ) を使って4〜20文字で入力してください',
  invalidDate: '正しい日付を入力してください',
  invalidNumber: '数値を入力してください',
  invalidCurrency: 'JPYなどの通貨コードを指定してください',
  ambiguousNumber: '2通りに読める数値です。{{asInteger}} または {{asFraction}} と入力してください',
  tooManyDecimals: '小数点以下は{{max, number}}桁までです',
  tooManyDigits: '整数部分は{{max, number}}桁までです',
  negativeAmount: '0以上の金額を入力してください',
  tagTooLong: 'タグは{{max, number}}文字以内で入力してください',
  tooManyTags: 'タグは{{max, number}}個までです',
  tooManyPhotos: '写真は{{max, number}}枚までです',
  nameTaken: 'この名前はすでに使われています',
  labelTaken: '同じ名前のフィールドがすでにあります',
  choiceTaken: '同じ選択肢がすでにあります',
  noChoices: '選択肢を1つ以上追加してください',
  tooManyChoices: '選択肢は{{max, number}}個までです',
  reversedRange: '範囲の終わりを始まりより前にはできません',
  integerOutOfRange: '{{min, number}}〜{{max, number}}の整数を入力してください',
};
