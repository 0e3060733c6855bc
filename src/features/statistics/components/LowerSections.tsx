import { memo, useDeferredValue } from 'react';

import type {
  StatisticsDetails,
  StatisticsOverview,
  TrendSelection,
} from '../../../domain/statistics/report';
import { ActivitySection } from './Activity';
import { CustomStatisticsSection } from './CustomStatisticsSection';
import { TrendSection } from './TrendSection';

interface LowerSectionsProps {
  overview: StatisticsOverview;
  details: StatisticsDetails;
  trendSelection: TrendSelection;
  onTrendChange: (selection: TrendSelection) => void;
  onCreateStatistic: () => void;
}

/** Draws the charts below the totals in a render that a touch can interrupt. */
export function LowerSections({ overview, details, ...props }: LowerSectionsProps) {
  const deferredOverview = useDeferredValue(overview);
  const deferredDetails = useDeferredValue<StatisticsDetails | null>(details, null);
  return (
    deferredDetails && <Sections overview={deferredOverview} details={deferredDetails} {...props} />
  );
}

const Sections = memo(function Sections({
  overview,
  details,
  trendSelection,
  onTrendChange,
  onCreateStatistic,
}: LowerSectionsProps) {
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
