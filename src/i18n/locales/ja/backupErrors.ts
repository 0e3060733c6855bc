import type { Translation } from '../../translation';
import type { backupErrors as english } from '../en/backupErrors';

export const backupErrors: Translation<typeof english> = {
  backupWrongPassword: 'パスワードが正しくありません',
  backupNewerFormat:
    'このバックアップは新しいバージョンで作成されています。復元するにはKeepistをアップデートしてください。',
  backupNotRecognized:
    'Keepistのバックアップではありません。名前が「.ist」で終わるファイルを選んでください。',
  backupDamaged:
    'バックアップが不完全か、書き換えられているため、何も変更していません。ファイルをコピーまたはダウンロードし直すか、別のバックアップをお試しください。',
  backupInvalidRecords:
    'バックアップに無効なデータや矛盾するデータがあるため、何も変更していません。別のバックアップをお試しください。',
  backupUnsafeEntry:
    '安全でないパスが含まれているため、ファイルを開きませんでした。別のバックアップをお試しください。',
  backupDataTooLarge:
    '1つのバックアップに入るデータは、写真を除いて{{max, number}}GBまでです。カテゴリを分けて書き出してください。',
  backupRecordTooLarge:
    'バックアップに上限の{{max, number}}MBを超えるデータがあるため、何も変更していません。',
  backupPhotoTooLarge:
    'バックアップの上限である{{max, number}}MBを超える写真があるため、何も変更していません。',
  backupTooManyEntries:
    '1つのバックアップに入るファイルは{{max, number}}個までです。カテゴリを分けて書き出してください。',
  backupItemTooLarge:
    '「{{title}}」とその履歴が、1アイテムあたりの上限{{max, number}}MBを超えています。記録を減らすか、複製してから元のアイテムを削除してください。複製には履歴が含まれません。',
  backupItemInvalid:
    '「{{title}}」にバックアップできない値があります。アイテムを編集して保存してから、もう一度お試しください。',
  backupTooManyFields:
    '統合すると「{{name}}」のフィールドが{{max, number}}個を超えるため、何も変更していません。フィールドを減らすか、「すべて置き換え」を選んでください。',
};
