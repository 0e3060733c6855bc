import type { TemplateFieldKey } from '../../src/features/categories/templates/templateTypes';
import type { Illustration } from './illustrations/shapes';

/** A date is a number of days from today, and a dropdown value is its template's choice key. */
export type SampleValue = string | number | boolean | string[];
export type SampleValues = Partial<Record<TemplateFieldKey, SampleValue>>;

export interface SampleEntry {
  daysAgo: number;
  values: SampleValues;
  note?: string;
}

/** Describes an item independently of the language and of today's date. */
export interface SampleItem {
  title: string;
  /** Also fills the category's statistics date, such as the purchase date. */
  createdDaysAgo: number;
  /** Orders the top of Home. Without it, the latest entry or edit dates the last update. */
  updatedMinutesAgo?: number;
  deletedDaysAgo?: number;
  /** The currency of every amount. Defaults to USD. */
  currency?: string;
  values: SampleValues;
  photos?: Illustration[];
  /** Oldest first. */
  entries?: SampleEntry[];
  /** Becomes one change-log row for each of `oldValues`. Null means that the field was empty. */
  edits?: { daysAgo: number; oldValues: Partial<Record<TemplateFieldKey, SampleValue | null>> }[];
}
