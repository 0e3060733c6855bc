import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';

import { formatBucket, formatMeasure } from '../../../components/charts/seriesLabels';
import { GroupCell } from '../../../components/lists/Group';
import { Row } from '../../../components/lists/Row';
import { Sheet } from '../../../components/screens/Sheet';
import { useScrollProps } from '../../../components/screens/useScrollProps';
import { useSheet } from '../../../components/screens/useSheet';
import type { Series } from '../../../domain/statistics/series';
import { useFormatters } from '../../../i18n/useFormatters';

/** Lists every tag of a series in full, since its chart names only the largest few. */
export function TagValuesSheet({ series, onClose }: { series: Series; onClose: () => void }) {
  const { t } = useTranslation();
  const sheet = useSheet(onClose);
  return (
    <Sheet sheet={sheet} title={t('statistics.custom.allTags')} cancelLabel={t('common.close')}>
      <TagValueList series={series} />
    </Sheet>
  );
}

function TagValueList({ series: { measure, points } }: { series: Series }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const scrollProps = useScrollProps();
  return (
    <FlashList
      {...scrollProps}
      data={points}
      renderItem={({ item: { bucket, value }, index }) => (
        <GroupCell isFirst={index === 0} isLast={index === points.length - 1}>
          <Row
            title={formatBucket(bucket, { t, formatters })}
            value={formatMeasure(value, measure, formatters)}
            isValueEmphasized
          />
        </GroupCell>
      )}
    />
  );
}
