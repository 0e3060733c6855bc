import type { Translation } from '../../translation';
import type { move as english } from '../en/move';

export const move: Translation<typeof english> = {
  title: '항목 이동',
  move: '이동',
  moveTo: '옮길 카테고리',
  moving: '항목 옮기는 중…',
  moved_other: '항목 {{count, number}}개를 ‘{{name}}’ 카테고리로 옮겼어요',
  chooseTarget_other: '항목 {{count, number}}개를 옮길 카테고리',
  chooseTargetHint: '각 필드가 어디로 옮겨지는지 미리 확인할 수 있어요.',
  alreadyHere_other: '{{count, number}}개는 이미 여기에 있어요',
  createCategory: '카테고리 만들기',
  noTargetTitle: '아직 다른 카테고리가 없어요',
  noTargetMessage: '항목을 옮길 카테고리를 먼저 만들어 주세요.',
  source_other: '{{name}}의 항목 {{count, number}}개',
  trashed_other: '휴지통에 있는 {{count, number}}개는 옮긴 뒤에도 휴지통에 남아요.',
  valueCount_other: '값 {{count, number}}개',
  changeCount_other: '변경 내역 {{count, number}}건',
  toField: '→ {{label}}',
  listSeparator: ', ',
  noUnit: '단위 없음',
  statisticsDate: '통계 기준일',
  badges: { newField: '새 필드', drop: '삭제' },
  destination: {
    section: '{{name}} 카테고리의 필드',
    newField: '새 필드로 추가',
    drop: '옮기지 않고 삭제',
    dropHint: '영구 삭제: {{content}}',
  },
  notes: {
    renamed: '‘{{label}}’ 필드로 추가돼요',
    addedChoices_other: '선택지 {{count, number}}개가 추가돼요',
    photoLimit: '최대 {{max, number}}장으로 늘어나요',
    repeatable: '반복할 필드로 바뀌어요',
  },
  conflicts: {
    unit: '숫자는 그대로 두고 단위만 바뀌어요({{from}} → {{to}})',
    entersTotals: '이 금액이 총액에 포함돼요',
    leavesTotals: '이 금액이 총액에서 제외돼요',
    currentValue: '예전 반복 기록이 현재 값이 될 수 있어요',
  },
  effects: {
    addedFields_other: '‘{{name}}’에 필드 {{count, number}}개가 추가돼요.',
    entries: '반복 기록이 켜져요.',
    required: '직접 입력해야 하는 필수 필드: {{labels}}',
  },
  dateChange: {
    message: '‘{{name}}’에서 옮기는 항목은 통계와 이력에서 {{from}} 대신 {{to}} 기준으로 표시돼요.',
    field: '‘{{label}}’',
    summary: '{{names}}에서 옮기는 항목은 통계와 이력의 기준일이 바뀌어요.',
    createdDay: '추가한 날',
    keep: '기준일 유지',
  },
  fieldLimit: {
    title: '새 필드가 너무 많아요',
    message_other:
      '필드는 카테고리마다 {{max, number}}개까지 만들 수 있어요. 새 필드 중 {{count, number}}개는 기존 필드로 옮기거나 ‘옮기지 않고 삭제’를 선택해 주세요.',
  },
  confirm: {
    title_other: '항목 {{count, number}}개를 ‘{{name}}’ 카테고리로 옮길까요?',
    dropped: '다음 내용이 영구 삭제돼요: {{fields}}',
    droppedField: '{{label}}({{content}})',
  },
};
