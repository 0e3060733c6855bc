import { useTranslation } from 'react-i18next';

import { toCalendarDay } from '../../domain/calendarDay';
import type { Category } from '../../domain/category';
import { findClosestAlertDay } from '../../domain/dueStatus';
import type { Field } from '../../domain/field';
import type { ItemSummary } from '../../domain/itemQuery';
import { buildExcerpt } from '../../domain/snippet';
import { countDaysUntilPurge } from '../../domain/trash';
import { useFormatters } from '../../i18n/useFormatters';
import { useCategories } from '../../store/useCategories';
import { useNow } from '../../store/useNow';
import { useSettings } from '../../store/useSettings';
import { useToday } from '../../store/useToday';
import { type BadgeContent, useDueBadgeContent } from './DueBadge';

const VALUE_SEPARATOR = ' · ';
const PURGE_WARNING_DAY_COUNT = 3;

interface CardContent {
  /** Undefined while a list still shows an item whose category has been deleted. */
  category: Category | undefined;
  /** The card values, or the deletion date of a trashed item. */
  detail: string;
  badge: BadgeContent | null;
}

export function useCardContent({ categoryId, values, deletedAt }: ItemSummary): CardContent {
  const { t } = useTranslation();
  const { formatMonthDay, formatValue } = useFormatters();
  const now = useNow();
  const { trashRetentionDays } = useSettings();
  const today = useToday();
  const category = useCategories().find(({ id }) => id === categoryId);
  const dueBadge = useDueBadgeContent(findClosestAlertDay(values, today));

  function formatCardValue(field: Field): string {
    const text = buildExcerpt(formatValue(field, values[field.id], today));
    const needsLabel = field.type === 'switch' || field.type === 'checkbox';
    return needsLabel ? `${field.label}: ${text}` : text;
  }

  if (deletedAt === null) {
    const cardFields = category?.fields.filter(field => field.isShownOnCard) ?? [];
    const detail = cardFields.map(formatCardValue).filter(Boolean).join(VALUE_SEPARATOR);
    return { category, detail, badge: dueBadge };
  }

  const dayCount = countDaysUntilPurge(deletedAt, now, trashRetentionDays);
  return {
    category,
    detail: t('trash.deletedOn', { day: formatMonthDay(toCalendarDay(deletedAt)) }),
    badge: {
      label: dayCount === 0 ? t('trash.expired') : t('trash.daysLeft', { count: dayCount }),
      tone: dayCount <= PURGE_WARNING_DAY_COUNT ? 'danger' : 'neutral',
    },
  };
}
