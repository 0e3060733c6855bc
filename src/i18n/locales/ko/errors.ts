import type { Translation } from '../../translation';
import type { errors as english } from '../en/errors';
import { backupErrors } from './backupErrors';
import { csvErrors } from './csvErrors';

export const errors: Translation<typeof english> = {
  unexpected: '알 수 없는 오류가 발생했어요. 다시 시도해 주세요.',
  cancelled: '취소했어요. 변경된 내용은 없어요.',
  storageFull: '저장 공간이 부족해요. 데이터는 그대로 있으니 공간을 확보한 뒤 다시 시도해 주세요.',
  newerDatabase: '상위 버전에서 저장한 데이터예요. Keepist를 업데이트하면 열 수 있어요.',
  itemNotFound: '이미 삭제된 항목이에요.',
  categoryNotFound: '이미 삭제된 카테고리예요.',
  entryNotFound: '이미 삭제된 기록이에요.',
  tabNotFound: '이미 삭제된 탭이에요.',
  invalidValue: '‘{{label}}’ 값이 올바르지 않아요. 확인한 뒤 다시 시도해 주세요.',
  categoryNameTaken: '‘{{name}}’ 카테고리가 이미 있어요.',
  categoryHasItems: '이 카테고리에 항목이 남아 있어요. 먼저 항목을 옮기거나 삭제해 주세요.',
  fieldHasValues:
    '‘{{label}}’ 필드에 이미 값이 있어서 유형을 바꿀 수 없어요. 대신 새 필드를 추가해 주세요.',
  tooManyFields: '필드는 카테고리마다 {{max, number}}개까지 만들 수 있어요.',
  tooManyChoices: '선택지는 드롭다운마다 {{max, number}}개까지 만들 수 있어요.',
  tooManyTags: '태그는 필드마다 {{max, number}}개까지 추가할 수 있어요.',
  cameraUnavailable: '카메라를 사용할 수 없어요. 대신 앨범에서 사진을 선택해 주세요.',
  photoAccessDenied: '카메라나 사진에 접근할 수 없어요. 휴대폰 설정에서 접근을 허용해 주세요.',
  photoUnreadable: '이 사진을 읽을 수 없어요. 다른 사진을 선택해 주세요.',
  linkUnavailable: '이 링크를 열 수 있는 앱이 없어요.',
  pdfTooManyItems:
    'PDF 하나에는 항목을 {{max, number}}개까지 담을 수 있어요. 선택한 항목을 줄여 주세요.',
  pdfTimeout: 'PDF를 만드는 데 시간이 너무 오래 걸렸어요. 다시 시도하거나 항목 수를 줄여 주세요.',
  pdfFailed: 'PDF를 만들지 못했어요. 다시 시도해 주세요.',
  ...backupErrors,
  ...csvErrors,
};
