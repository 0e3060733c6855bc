import { type AlertOffsetDays, alertOffsetsSchema } from '../../alert';
import type { FieldConfiguration, FieldType } from '../../field';
import { type FieldDraft, parseDraft } from '../../fieldDraft';
import { acceptValue } from '../../validation';
import { isUndecodable } from '../file/encodings';
import { type Cell, type CellResult, isPlaceholder, rejectCell } from './cell';
import type { Notation } from './notation';
import { parseBoolean } from './parseBoolean';
import { parseDay } from './parseDay';
import { parseAmountCell, parseNumberCell } from './parseQuantityCell';
import { splitTagList } from './tagLists';

/** A placeholder such as "n/a" is empty unless it is also a value of the type. */
function isEmptyCell(text: string, type: FieldType): boolean {
  if (!isPlaceholder(text)) {
    return text === '';
  }
  if (type === 'switch' || type === 'checkbox') {
    return parseBoolean(text) === null;
  }
  return type !== 'text' && type !== 'tags' && type !== 'dropdown';
}

function parseTextDraft(draft: FieldDraft): CellResult {
  return parseDraft(draft, { decimalSeparator: '.', groupingSeparator: ',' });
}

function parseOffsets(text: string): AlertOffsetDays[] | undefined {
  const offsets = isPlaceholder(text) ? [] : text.match(/[^\s,;]+/g)?.map(Number);
  return alertOffsetsSchema.safeParse(offsets).data;
}

/** Converts a cell to a value of the field's type. Follow it with `validateItemValue`. */
export function parseCell(
  cell: Cell,
  field: FieldConfiguration,
  defaultCurrency: string,
  notation?: Notation,
): CellResult {
  const { text, detail } = cell;
  if (isUndecodable(text + detail)) {
    return rejectCell({ code: 'undecodable' });
  }
  if (isEmptyCell(text, field.type)) {
    return acceptValue(null);
  }

  const decimalMark = notation === 'decimalComma' ? ',' : '.';
  switch (field.type) {
    case 'text':
    case 'phone':
    case 'email':
    case 'url':
    case 'dropdown':
      return parseTextDraft({ type: field.type, text });
    case 'tags':
      return parseTextDraft({ type: 'tags', tags: [], pendingText: splitTagList(text).join(',') });
    case 'amount':
      return parseAmountCell(cell, field.options.currency ?? defaultCurrency, decimalMark);
    case 'number':
      return parseNumberCell(text, field.options.unit, decimalMark);
    case 'date': {
      const day = parseDay(text, notation);
      return day ? acceptValue({ type: 'date', day }) : rejectCell({ code: 'invalidDate' });
    }
    case 'alertDate': {
      const day = parseDay(text, notation);
      const offsetsDays = detail === '' ? field.options.alertOffsetsDays : parseOffsets(detail);
      return day && offsetsDays
        ? acceptValue({ type: 'alertDate', day, offsetsDays })
        : rejectCell(day ? { code: 'invalidOffsets' } : { code: 'invalidDate' });
    }
    case 'switch':
    case 'checkbox': {
      const isOn = parseBoolean(text, notation);
      return isOn === null
        ? rejectCell({ code: 'invalidBoolean' })
        : acceptValue({ type: field.type, isOn });
    }
    case 'photo':
      throw new Error('A CSV column cannot be mapped to a field of type photo');
  }
}
