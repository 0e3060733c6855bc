import { memo, useDeferredValue } from 'react';

import type { Period } from '../../../domain/statistics/period';
import type {
  StatisticsDetails,
  StatisticsOverview,
  TrendSelection,
} from '../../../domain/statistics/report';
import { ActivitySection } from './Activity';
import { CustomStatisticsSection } from './CustomStatisticsSection';
import { PeriodContent } from './PeriodContent';
import { TrendSection } from './TrendSection';

interface SectionsProps {
  overview: StatisticsOverview;
  details: StatisticsDetails;
  trendSelection: TrendSelection;
  onTrendChange: (selection: TrendSelection) => void;
  onCreateStatistic: () => void;
}

interface LowerSectionsProps extends SectionsProps {
  period: Period;
}

/** Draws the charts below the totals in a render that a touch can interrupt. */
export function LowerSections({ period, overview, details, ...props }: LowerSectionsProps) {
  const deferredOverview = useDeferredValue(overview);
  const deferredDetails = useDeferredValue<StatisticsDetails | null>(details, null);
  if (!deferredDetails) return null;
  // The details are read after the overview, so they are the last to reach `period`.
  return (
    <PeriodContent selectedPeriod={period} loadedPeriod={deferredDetails.period}>
      <Sections overview={deferredOverview} details={deferredDetails} {...props} />
    </PeriodContent>
  );
}

const Sections = memo(function Sections({
  overview,
  details,
  trendSelection,
  onTrendChange,
  onCreateStatistic,
}: SectionsProps) {
  return (
    <>
      {overview.hasItems && (
        <>
          <TrendSection details={details} selection={trendSelection} onChange={onTrendChange} />
          <ActivitySection overview={overview} />
        </>
      )}
      {(overview.hasItems || details.customStatistics.length > 0) && (
        <CustomStatisticsSection details={details} onCreate={onCreateStatistic} />
      )}
    </>
  );
});
