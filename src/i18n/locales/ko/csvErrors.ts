import type { Translation } from '../../translation';
import type { csvErrors as english } from '../en/csvErrors';

export const csvErrors: Translation<typeof english> = {
  csvFileTooLarge:
    'CSV 파일은 {{max, number}}MB까지 가져올 수 있어요. 파일을 나눠서 하나씩 가져와 주세요.',
  csvTooManyRows:
    'CSV 파일은 {{max, number}}행까지 가져올 수 있어요. 파일을 나눠서 하나씩 가져와 주세요.',
  csvTooManyColumns:
    'CSV 파일은 {{max, number}}열까지 가져올 수 있어요. 필요 없는 열을 지우고 다시 시도해 주세요.',
  csvNoRows: '가져올 행이 없어요. CSV 파일에는 머리글과 그 아래 행이 하나 이상 있어야 해요.',
  csvNotText:
    'CSV 파일이 아니에요. Excel, Numbers, Google 스프레드시트에서 CSV로 저장한 뒤 그 파일을 선택해 주세요.',
  csvUnbalancedQuote:
    '{{rowNumber}}행의 큰따옴표가 셀 끝에서 닫히지 않았어요. 따옴표를 고치거나 파일을 CSV로 다시 저장해 주세요.',
  csvHasProblems: '파일에 아직 문제가 있어서 아무것도 가져오지 않았어요.',
};
