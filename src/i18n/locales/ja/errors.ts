import type { Translation } from '../../translation';
import type { errors as english } from '../en/errors';
import { backupErrors } from './backupErrors';
import { csvErrors } from './csvErrors';

export const errors: Translation<typeof english> = {
  unexpected: '予期しないエラーが発生しました。もう一度お試しください。',
  cancelled: 'キャンセルしました。データは変更されていません。',
  storageFull:
    '空き容量が不足しています。データは変更されていません。空き容量を増やして、もう一度お試しください。',
  newerDatabase:
    'このデータは新しいバージョンで保存されています。Keepistをアップデートしてから開いてください。',
  itemNotFound: 'このアイテムはすでに削除されています。',
  categoryNotFound: 'このカテゴリはすでに削除されています。',
  entryNotFound: 'この記録はすでに削除されています。',
  tabNotFound: 'このタブはすでに削除されています。',
  invalidValue: '「{{label}}」の値が正しくありません。確認してから、もう一度お試しください。',
  categoryNameTaken: '「{{name}}」というカテゴリはすでにあります。',
  categoryHasItems: 'このカテゴリにはアイテムが残っています。先に移動するか削除してください。',
  fieldHasValues:
    '「{{label}}」にはすでに値があるため、種類を変更できません。代わりに新しいフィールドを追加してください。',
  tooManyFields: 'フィールドは1つのカテゴリにつき{{max, number}}個までです。',
  tooManyChoices: '選択肢は1つのドロップダウンにつき{{max, number}}個までです。',
  tooManyTags: 'タグは1つのフィールドにつき{{max, number}}個までです。',
  cameraUnavailable: 'カメラを使用できません。代わりにライブラリから写真を選択してください。',
  photoAccessDenied:
    'カメラまたは写真にアクセスできません。端末の設定でアクセスを許可してください。',
  photoUnreadable: 'この写真を読み込めませんでした。別の写真をお試しください。',
  linkUnavailable: 'このリンクを開けるアプリがありません。',
  pdfTooManyItems:
    '1つのPDFに含められるアイテムは{{max, number}}件までです。選択するアイテムを減らしてください。',
  pdfTimeout: 'PDFの作成に時間がかかりすぎました。もう一度試すか、アイテムを減らしてください。',
  pdfFailed: 'PDFを作成できませんでした。もう一度お試しください。',
  ...backupErrors,
  ...csvErrors,
};
