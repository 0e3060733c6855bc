import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

import { getCalendarPeriod, type Period } from '../../../domain/statistics/period';
import { DEFAULT_TREND_SELECTION } from '../../../domain/statistics/report';
import { useToday } from '../../../store/useToday';
import {
  useGetDefaultPeriodQuery,
  useGetStatisticsDetailsQuery,
  useGetStatisticsOverviewQuery,
} from '../api';
import { useFirstWeekday } from './useFirstWeekday';

/** Holds the period and the trend that the user has chosen, and loads their report. */
export function useStatistics() {
  const today = useToday();
  const currentMonth = getCalendarPeriod('month', today, useFirstWeekday());
  const { data: defaultPeriod = currentMonth, isLoading } = useGetDefaultPeriodQuery(today);
  const [selectedPeriod, setSelectedPeriod] = useState<Period>();
  const [trendSelection, setTrendSelection] = useState(DEFAULT_TREND_SELECTION);
  const period = selectedPeriod ?? defaultPeriod;
  const statisticsQuery = { period, trendSelection };

  // The tab stays mounted while it is hidden, and a subscription would recompute on every save.
  const isPaused = !useIsFocused() || isLoading;
  const overviewQuery = useLastData(useGetStatisticsOverviewQuery(period, { skip: isPaused }));
  // Statements run one at a time, so reading the details meanwhile would delay the overview.
  const detailsQuery = useLastData(
    useGetStatisticsDetailsQuery(statisticsQuery, { skip: isPaused || !overviewQuery.currentData }),
  );

  function selectPeriod(newPeriod: Period) {
    // The default field depends on the period. One that has been shown stays, to be compared.
    const trend = detailsQuery.data?.trend;
    if (trendSelection.fieldId === null && trend?.values) {
      setTrendSelection({ ...trendSelection, fieldId: trend.field.id });
    }
    setSelectedPeriod(newPeriod);
  }

  return {
    statisticsQuery,
    overviewQuery,
    detailsQuery,
    selectPeriod,
    selectTrend: setTrendSelection,
  };
}

/** A save evicts a paused query. Showing its data until the next arrives keeps the scroll position. */
function useLastData<Query extends { data?: unknown }>(query: Query): Query {
  const [lastData, setLastData] = useState(query.data);
  if (query.data && query.data !== lastData) setLastData(query.data);
  return { ...query, data: query.data ?? lastData };
}
