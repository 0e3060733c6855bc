import type { Translation } from '../../translation';
import type { settings as english } from '../en/settings';

export const settings: Translation<typeof english> = {
  csv: 'CSV 가져오기·내보내기',
  preferences: '일반',
  language: '언어',
  systemLanguage: '시스템 설정',
  appearance: '화면 모드',
  appearances: {
    system: '시스템 설정',
    light: '라이트',
    dark: '다크',
  },
  defaultCurrency: '기본 통화',
  alertTime: '알림 시간',
  retention: {
    title: '휴지통 보관 기간',
    days_other: '{{count, number}}일',
    confirmTitle: '보관 기간을 {{days}}일로 줄일까요?',
    confirmMessage_other:
      '다음에 Keepist를 실행할 때 휴지통의 항목 {{count, number}}개가 영구 삭제돼요.',
    confirm: '줄이기',
  },
  diagnostics: '진단 데이터',
  diagnosticsNote: '아무것도 전송되지 않아요. 항목은 이 휴대폰에만 저장돼요.',
  about: {
    title: 'Keepist 정보',
    version: '버전 {{version}}',
    privacy: '개인정보 보호',
    privacyStatement:
      'Keepist는 계정이 필요 없고 인터넷에도 연결하지 않아요. 직접 공유하지 않는 한 데이터는 이 휴대폰에만 저장돼요.',
    licenses: '라이선스',
    fontLicense: '글꼴 © 2021 Kil Hyung-jin. SIL Open Font License 1.1.',
    iconLicense: '아이콘: Pictogrammers. Apache License 2.0.',
    currencyLicense: '통화 이름 © Unicode, Inc. Unicode License v3.',
  },
};
