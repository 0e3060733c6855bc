import type { TFunction } from 'i18next';

import type { Field } from '../../domain/field';
import type { Dependents, FieldUsage } from './operations/getUsage';

/** Returns one line for each kind of dependent that exists. */
export function describeDependents(
  t: TFunction,
  { tabNames, statisticNames }: Dependents,
): string[] {
  const lines = [];
  if (tabNames.length > 0) {
    lines.push(t('categories.usage.tabs', { names: tabNames.join(', ') }));
  }
  if (statisticNames.length > 0) {
    lines.push(t('categories.usage.statistics', { names: statisticNames.join(', ') }));
  }
  return lines;
}

/** Describes what deleting or retyping `field` loses or breaks. Returns null if nothing. */
export function describeFieldLoss(t: TFunction, field: Field, usage: FieldUsage): string | null {
  const lines = [];
  if (usage.valueCount > 0) {
    const key = field.type === 'photo' ? 'categories.usage.photos' : 'categories.usage.values';
    lines.push(t(key, { count: usage.valueCount }));
  }
  if (usage.changeCount > 0) {
    lines.push(t('categories.usage.changes', { count: usage.changeCount }));
  }
  lines.push(...describeDependents(t, usage));
  return lines.length === 0 ? null : [...lines, t('categories.usage.onSave')].join('\n');
}
