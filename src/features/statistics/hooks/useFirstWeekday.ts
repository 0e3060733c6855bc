import { getFirstWeekday, type Weekday } from '../../../domain/statistics/firstWeekday';
import { useLocaleInfo } from '../../../store/useLocaleInfo';

export function useFirstWeekday(): Weekday {
  return getFirstWeekday(useLocaleInfo().regionCode);
}
