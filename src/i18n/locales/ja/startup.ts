import type { Translation } from '../../translation';
import type { startup as english } from '../en/startup';

export const startup: Translation<typeof english> = {
  failureTitle: 'Keepistを起動できませんでした',
  failureMessage:
    'データを開けませんでしたが、削除はされていません。もう一度試すか、端末を再起動してください。',
  updateTitle: 'アップデートが必要です',
  renderFailureMessage: '画面を表示できませんでした。保存したデータはこの端末に残っています。',
};
