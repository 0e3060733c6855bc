import { useTranslation } from 'react-i18next';

import { Group } from '../../../components/lists/Group';
import { InlineError } from '../../../components/lists/InlineError';
import { Row } from '../../../components/lists/Row';
import { SelectRow } from '../../../components/lists/SelectRow';
import { SwitchRow } from '../../../components/lists/ToggleRows';
import { DELIMITER_NAMES } from '../../../domain/csv/file/delimiters';
import { ENCODINGS } from '../../../domain/csv/file/encodings';
import type { CsvFormat } from '../../../domain/csv/file/parseTable';
import type { CheckedPlan } from '../../../domain/csv/plan/checkPlan';
import { buildExcerpt } from '../../../domain/snippet';
import { tileColors } from '../../../theme/tokens';

interface FileGroupProps {
  fileName: string;
  plan: CheckedPlan;
  /** Receives the changed choice and those above it. The ones below it are detected again. */
  onChangeFormat: (format: CsvFormat) => Promise<void>;
}

export function FileGroup({ fileName, plan, onChangeFormat }: FileGroupProps) {
  const { t } = useTranslation();
  const { format, rowNumbers, columns, leadingRecords, totalRowNumber } = plan.table;
  const { encoding, delimiterName, headerIndex } = format;

  return (
    <Group
      footer={headerIndex > 0 ? t('csv.file.rowsAboveHeader', { count: headerIndex }) : undefined}
    >
      <Row
        icon="file-delimited"
        iconColor={tileColors.teal}
        title={fileName}
        subtitle={[
          t('csv.file.rowCount', { count: rowNumbers.length }),
          t('csv.file.columnCount', { count: columns.length }),
        ].join(' · ')}
      />
      <SelectRow
        title={t('csv.file.encoding')}
        options={ENCODINGS.map(value => ({
          value,
          label: value,
          subtitle: t(`csv.encodings.${value}`),
        }))}
        value={encoding}
        footer={
          plan.hasUndecodableText && (
            <InlineError message={t('csv.file.undecodable', { encoding })} />
          )
        }
        onChange={value => value !== encoding && onChangeFormat({ encoding: value })}
      />
      <SelectRow
        title={t('csv.file.delimiter')}
        options={DELIMITER_NAMES.map(value => ({ value, label: t(`csv.delimiters.${value}`) }))}
        value={delimiterName}
        onChange={value =>
          value !== delimiterName && onChangeFormat({ encoding, delimiterName: value })
        }
      />
      <SelectRow
        title={t('csv.file.header')}
        options={leadingRecords.map(({ rowNumber, cells }, value) => ({
          value,
          label: t('csv.rowLabel', { rowNumber }),
          subtitle: buildExcerpt(cells.filter(Boolean).join(' · ')),
        }))}
        value={headerIndex}
        isSearchable={false}
        onChange={value =>
          value !== headerIndex && onChangeFormat({ encoding, delimiterName, headerIndex: value })
        }
      />
      {totalRowNumber !== null && (
        <SwitchRow
          title={t('csv.file.skipTotalRow')}
          subtitle={t('csv.rowLabel', { rowNumber: totalRowNumber })}
          value={format.skipsTotalRow}
          onChange={skipsTotalRow => onChangeFormat({ ...format, skipsTotalRow })}
        />
      )}
    </Group>
  );
}
