import { getCurrencyDecimals } from '../../currencies';
import { AMOUNT_SCALE, NUMBER_SCALE, serializeDecimal } from '../../decimal';
import type { FieldValue } from '../../fieldValue';
import { escapeCell } from '../cellEscapes';
import { joinTags } from './tagLists';

export function serializeValue(value: FieldValue | undefined): string {
  switch (value?.type) {
    case undefined:
    case 'photo':
      return '';
    case 'text':
    case 'phone':
    case 'email':
    case 'url':
    case 'dropdown':
      return escapeCell(value.text);
    case 'tags':
      return escapeCell(joinTags(value.tags));
    case 'amount': {
      const minFractionLength = Math.min(getCurrencyDecimals(value.currency), AMOUNT_SCALE);
      return serializeDecimal(value.scaled, AMOUNT_SCALE, '.', minFractionLength);
    }
    case 'number':
      // A fourth decimal keeps 1.234 from being readable as 1234.
      return serializeDecimal(value.scaled, NUMBER_SCALE, '.').replace(/\.\d{3}$/, '$&0');
    case 'date':
    case 'alertDate':
      return value.day;
    case 'switch':
    case 'checkbox':
      return value.isOn ? 'TRUE' : 'FALSE';
  }
}

/** Returns the cell of the value's detail column. */
export function serializeDetail(value: FieldValue | undefined): string {
  if (value?.type === 'alertDate') {
    // An empty cell would import as the field's default offsets.
    return value.offsetsDays.join('; ') || 'N/A';
  }
  return value?.type === 'amount' ? value.currency : '';
}
