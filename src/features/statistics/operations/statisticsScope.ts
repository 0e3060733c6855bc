import { listCategories } from '../../../db/categoryRepository';
import type { Executor } from '../../../db/database';
import type { Category } from '../../../domain/category';
import {
  chooseTimeUnit,
  type DayRange,
  type TimeGrouping,
} from '../../../domain/statistics/dayRange';
import { getFirstWeekday } from '../../../domain/statistics/firstWeekday';
import type { OperationContext } from '../../operationContext';
import { getSettings } from '../../settings/operations/getSettings';

/** What every statistic of one period needs, read once for all of them. */
export interface StatisticsScope {
  executor: Executor;
  categories: Category[];
  defaultCurrency: string;
  range: DayRange;
  /** Divides `range` for the built-in charts. */
  grouping: TimeGrouping;
}

export async function loadStatisticsScope(
  context: OperationContext,
  range: DayRange,
): Promise<StatisticsScope> {
  const { database, services } = context;
  const { defaultCurrency } = await getSettings(context);
  const firstWeekday = getFirstWeekday(services.deviceLocale.getLocaleInfo().regionCode);
  return {
    executor: database,
    categories: await listCategories(database),
    defaultCurrency,
    range,
    grouping: { range, unit: chooseTimeUnit(range), firstWeekday },
  };
}
