import type { Translation } from '../../translation';
import type { csvErrors as english } from '../en/csvErrors';

export const csvErrors: Translation<typeof english> = {
  csvFileTooLarge:
    '読み込めるCSVファイルは{{max, number}}MBまでです。ファイルを分けて1つずつ読み込んでください。',
  csvTooManyRows:
    '読み込めるCSVファイルは{{max, number}}行までです。ファイルを分けて1つずつ読み込んでください。',
  csvTooManyColumns:
    '読み込めるCSVファイルは{{max, number}}列までです。不要な列を削除して、もう一度お試しください。',
  csvNoRows: '行が見つかりません。CSVファイルには見出しと、その下に1行以上のデータが必要です。',
  csvNotText:
    'CSVファイルではありません。Excel、Numbers、GoogleスプレッドシートでCSV形式で保存し、そのファイルを選んでください。',
  csvUnbalancedQuote:
    '{{rowNumber}}行目の引用符がセルの末尾で閉じられていません。修正するか、CSV形式で保存し直してください。',
  csvHasProblems: 'ファイルに問題が残っているため、何も読み込んでいません。',
};
