import { type CalendarDay, countDaysBetween } from '../../domain/calendarDay';
import { type DueStatus, getDueStatus } from '../../domain/dueStatus';
import { useFormatters } from '../../i18n/useFormatters';
import { useToday } from '../../store/useToday';
import type { TintTone } from '../../theme/themes';
import { Badge } from '../primitives/Badge';

const TONES: Record<DueStatus, TintTone> = { overdue: 'danger', soon: 'warning', later: 'neutral' };

export interface BadgeContent {
  label: string;
  tone: TintTone;
}

export function useDueBadgeContent(day: CalendarDay | null): BadgeContent | null {
  const today = useToday();
  const { formatRelativeDays } = useFormatters();
  if (day === null) return null;
  const status = getDueStatus(day, today);
  return status && { label: formatRelativeDays(countDaysBetween(today, day)), tone: TONES[status] };
}

/** Renders nothing for a day that is long past or far ahead. */
export function DueBadge({ day }: { day: CalendarDay }) {
  const content = useDueBadgeContent(day);
  return content && <Badge {...content} />;
}
