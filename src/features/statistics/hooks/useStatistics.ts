import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

import { getCalendarPeriod, type Period } from '../../../domain/statistics/period';
import { DEFAULT_TREND_SELECTION, type StatisticsQuery } from '../../../domain/statistics/report';
import { useToday } from '../../../store/useToday';
import { useGetDefaultPeriodQuery, useGetStatisticsReportQuery } from '../api';
import { useFirstWeekday } from './useFirstWeekday';

/** Holds the period and the trend that the user has chosen, and loads their report. */
export function useStatistics() {
  const today = useToday();
  const currentMonth = getCalendarPeriod('month', today, useFirstWeekday());
  const { data: defaultPeriod = currentMonth, isLoading } = useGetDefaultPeriodQuery(today);
  const [selectedPeriod, setSelectedPeriod] = useState<Period>();
  const [trendSelection, setTrendSelection] = useState(DEFAULT_TREND_SELECTION);
  const statisticsQuery = { period: selectedPeriod ?? defaultPeriod, trendSelection };
  const reportQuery = useReportWhileFocused(statisticsQuery, isLoading);

  function selectPeriod(period: Period) {
    // The default field depends on the period. One that has been shown stays, to be compared.
    const trend = reportQuery.data?.trend;
    if (trendSelection.fieldId === null && trend?.values) {
      setTrendSelection({ ...trendSelection, fieldId: trend.field.id });
    }
    setSelectedPeriod(period);
  }

  return { statisticsQuery, reportQuery, selectPeriod, selectTrend: setTrendSelection };
}

/** The tab stays mounted while it is hidden, and a subscription would recompute on every save. */
function useReportWhileFocused(statisticsQuery: StatisticsQuery, isPeriodLoading: boolean) {
  const isFocused = useIsFocused();
  const query = useGetStatisticsReportQuery(statisticsQuery, {
    skip: !isFocused || isPeriodLoading,
  });

  // A save evicts the report meanwhile. Showing it until the next one keeps the scroll position.
  const [lastReport, setLastReport] = useState(query.data);
  if (query.data && query.data !== lastReport) setLastReport(query.data);
  return { ...query, data: query.data ?? lastReport };
}
