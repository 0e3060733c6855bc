import { memo, useDeferredValue } from 'react';

import type { StatisticsReport, TrendSelection } from '../../../domain/statistics/report';
import { ActivitySection, ActivityTiles } from './Activity';
import { CustomStatisticsSection } from './CustomStatisticsSection';
import { TotalsSection } from './TotalsSection';
import { TrendSection } from './TrendSection';

interface ReportSectionsProps {
  report: StatisticsReport;
  trendSelection: TrendSelection;
  onTrendChange: (selection: TrendSelection) => void;
  onCreateStatistic: () => void;
}

/** Draws the sections that fill the screen first, and the charts below them in a later render. */
export const ReportSections = memo(function ReportSections({
  report,
  ...props
}: ReportSectionsProps) {
  const deferredReport = useDeferredValue<StatisticsReport | null>(report, null);
  return (
    <>
      {report.hasItems && (
        <>
          <ActivityTiles report={report} />
          <TotalsSection report={report} />
        </>
      )}
      {deferredReport && <LowerSections report={deferredReport} {...props} />}
    </>
  );
});

const LowerSections = memo(function LowerSections({
  report,
  trendSelection,
  onTrendChange,
  onCreateStatistic,
}: ReportSectionsProps) {
  return (
    <>
      {report.hasItems && (
        <>
          <TrendSection report={report} selection={trendSelection} onChange={onTrendChange} />
          <ActivitySection report={report} />
        </>
      )}
      {(report.hasItems || report.customStatistics.length > 0) && (
        <CustomStatisticsSection report={report} onCreate={onCreateStatistic} />
      )}
    </>
  );
});
