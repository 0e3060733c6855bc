import { getNameKey } from '../../text';
import type { Notation } from './notation';

const YES_PATTERN =
  /^(yes|y|true|on|1|checked|done|o|[○◯〇●⭕✓✔☑✅]\ufe0f?|예|네|있음|유|켜짐|완료|はい|あり|有り?|オン|済み?|完了)$/;
const NO_PATTERN =
  /^(no|n|false|off|0|unchecked|[×✕✗✘❌☐]\ufe0f?|아니[요오]|없음|무|꺼짐|미완료|いいえ|なし|無し?|オフ|未|未完了)$/;

/** Returns null if `text` is no spelling of yes or no. An X needs a `notation`. */
export function parseBoolean(text: string, notation?: Notation): boolean | null {
  const word = getNameKey(text);
  if (word === 'x' && notation) {
    return notation === 'crossIsYes';
  }
  if (YES_PATTERN.test(word)) {
    return true;
  }
  return NO_PATTERN.test(word) ? false : null;
}
