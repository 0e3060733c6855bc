import type { Translation } from '../../translation';
import type { backupErrors as english } from '../en/backupErrors';

export const backupErrors: Translation<typeof english> = {
  backupWrongPassword: '비밀번호가 올바르지 않아요',
  backupNewerFormat: '상위 버전에서 만든 백업이에요. Keepist를 업데이트하면 복원할 수 있어요.',
  backupNotRecognized: 'Keepist 백업 파일이 아니에요. 이름이 .ist로 끝나는 파일을 선택해 주세요.',
  backupDamaged:
    '백업이 손상되거나 변경돼서 복원하지 않았어요. 파일을 다시 복사하거나 내려받아 보세요. 다른 백업을 사용해도 돼요.',
  backupInvalidRecords:
    '백업에 잘못되거나 서로 맞지 않는 데이터가 있어서 복원하지 않았어요. 다른 백업을 사용해 주세요.',
  backupUnsafeEntry:
    '안전하지 않은 경로가 들어 있는 파일이라 열지 않았어요. 다른 백업을 사용해 주세요.',
  backupDataTooLarge:
    '백업 하나에는 사진을 제외한 데이터를 {{max, number}}GB까지 담을 수 있어요. 카테고리를 나눠서 내보내 주세요.',
  backupRecordTooLarge:
    '백업 한도인 {{max, number}}MB를 넘는 데이터가 있어서 아무것도 변경하지 않았어요.',
  backupPhotoTooLarge:
    '백업 한도인 {{max, number}}MB를 넘는 사진이 있어서 아무것도 변경하지 않았어요.',
  backupTooManyEntries:
    '백업 하나에는 파일을 {{max, number}}개까지 담을 수 있어요. 카테고리를 나눠서 내보내 주세요.',
  backupItemTooLarge:
    '‘{{title}}’ 항목이 이력을 포함해 항목당 백업 한도인 {{max, number}}MB를 넘어요. 반복 기록을 일부 삭제하거나, 항목을 복제한 뒤 원본을 삭제해 주세요. 복제한 항목에는 이력이 없어요.',
  backupItemInvalid:
    '‘{{title}}’ 항목에 백업할 수 없는 값이 있어요. 항목을 편집해서 저장한 뒤 다시 시도해 주세요.',
  backupTooManyFields:
    '병합하면 ‘{{name}}’ 카테고리의 필드가 {{max, number}}개를 넘어서 아무것도 변경하지 않았어요. 필드를 일부 삭제하거나 ‘모두 교체’를 선택해 주세요.',
};
