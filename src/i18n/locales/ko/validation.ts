import type { Translation } from '../../translation';
import type { validation as english } from '../en/validation';

export const validation: Translation<typeof english> = {
  required: '필수 입력란이에요',
  tooLong: '{{max, number}}자 이내로 입력해 주세요',
  invalidEmail: 'name@example.com 형식으로 입력해 주세요',
  invalidUrl: 'https://example.com 형식으로 입력해 주세요',
  invalidPhone: '숫자, 공백, + - ( ) 기호로 4~20자를 입력해 주세요',
  invalidDate: '올바른 날짜를 입력해 주세요',
  invalidNumber: '숫자를 입력해 주세요',
  invalidCurrency: 'KRW 같은 통화 코드를 사용해 주세요',
  ambiguousNumber: '두 가지로 읽히는 숫자예요. {{asInteger}} 또는 {{asFraction}}처럼 입력해 주세요',
  tooManyDecimals: '소수점 아래 {{max, number}}자리까지 입력할 수 있어요',
  tooManyDigits: '정수 부분은 {{max, number}}자리까지 입력할 수 있어요',
  negativeAmount: '0 이상의 금액을 입력해 주세요',
  tagTooLong: '태그는 {{max, number}}자 이내로 입력해 주세요',
  tooManyTags: '태그는 {{max, number}}개까지 추가할 수 있어요',
  tooManyPhotos: '사진은 {{max, number}}장까지 추가할 수 있어요',
  nameTaken: '이미 사용 중인 이름이에요',
  labelTaken: '같은 이름의 필드가 이미 있어요',
  choiceTaken: '같은 선택지가 이미 있어요',
  noChoices: '선택지를 하나 이상 추가해 주세요',
  tooManyChoices: '선택지는 {{max, number}}개까지 추가할 수 있어요',
  reversedRange: '범위의 끝이 시작보다 앞설 수 없어요',
  integerOutOfRange: '{{min, number}}~{{max, number}} 사이의 정수를 입력해 주세요',
};
