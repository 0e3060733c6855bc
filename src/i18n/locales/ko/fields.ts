import type { Translation } from '../../translation';
import type { fields as english } from '../en/fields';

export const fields: Translation<typeof english> = {
  placeholders: {
    text: '내용 입력',
    tags: '태그 추가',
    amount: '금액 입력',
    number: '숫자 입력',
    phone: '전화번호 입력',
    email: '이메일 주소 입력',
    url: '웹 주소 입력',
  },
  currency: {
    title: '통화',
    button: '{{label}} 통화: {{currency}}',
    suggested: '추천',
    others: '기타 통화',
  },
  addTag: '{{tag}} 태그 추가',
  searchTag: '{{tag}} 검색',
  alert: {
    remindBefore: '{{time}}에 알림 받기',
    onTheDay: '당일',
    daysShort: '{{days, number}}일 전',
    daysBefore_other: '{{days}}일 전',
    noReminder: '알림 없음',
    allPast: '선택한 알림 시간이 모두 지나서 알림이 오지 않아요.',
    deniedTitle: '알림이 꺼져 있어요',
    deniedMessage: '제때 알려 드릴 수 있도록 Keepist 알림을 허용해 주세요.',
    openSettings: '설정 열기',
  },
  photo: {
    label: '{{label}} · {{used, number}}/{{max, number}}',
    add: '사진 추가',
    adding: '사진 추가 중',
    take: '사진 촬영',
    choose: '앨범에서 선택',
    view: '사진 보기',
    makeCover: '대표 사진으로 설정',
    remove: '사진 삭제',
    cover: '대표',
  },
};
