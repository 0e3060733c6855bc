import { addDays, type CalendarDay } from './calendarDay';
import { SOON_DAY_COUNT } from './dueStatus';
import type { ValueOfType } from './fieldValue';

export const UPCOMING_GROUP_NAMES = ['overdue', 'today', 'soon', 'later'] as const;
export type UpcomingGroupName = (typeof UPCOMING_GROUP_NAMES)[number];

/** One alert-date value of an active item. */
export interface UpcomingDate {
  itemId: string;
  itemTitle: string;
  categoryId: string;
  coverPhotoId: string | null;
  fieldId: string;
  fieldLabel: string;
  value: ValueOfType<'alertDate'>;
}

export interface UpcomingGroup {
  name: UpcomingGroupName;
  /** The first dates of the group, starting with the one closest to today. */
  dates: UpcomingDate[];
  totalCount: number;
}

export interface UpcomingRange {
  firstDay: CalendarDay;
  lastDay: CalendarDay;
  isDescending: boolean;
}

export function getUpcomingRange(name: UpcomingGroupName, today: CalendarDay): UpcomingRange {
  switch (name) {
    case 'overdue':
      return { firstDay: '0000-01-01', lastDay: addDays(today, -1), isDescending: true };
    case 'today':
      return { firstDay: today, lastDay: today, isDescending: false };
    case 'soon':
      return {
        firstDay: addDays(today, 1),
        lastDay: addDays(today, SOON_DAY_COUNT),
        isDescending: false,
      };
    case 'later':
      return {
        firstDay: addDays(today, SOON_DAY_COUNT + 1),
        lastDay: '9999-12-31',
        isDescending: false,
      };
  }
}
