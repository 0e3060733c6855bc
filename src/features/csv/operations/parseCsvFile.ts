import { type CsvFormat, type CsvTable, parseTable } from '../../../domain/csv/file/parseTable';
import { createLocalization } from '../../../i18n/createLocalization';
import type { OperationContext } from '../../operationContext';
import { getSettings } from '../../settings/operations/getSettings';
import type { CsvFile } from './readCsvFile';

export async function parseCsvFile(
  context: OperationContext,
  { file, format }: { file: CsvFile; format: CsvFormat },
): Promise<CsvTable> {
  const localeInfo = context.services.deviceLocale.getLocaleInfo();
  const { t } = createLocalization(await getSettings(context), localeInfo);
  return parseTable(file.bytes, format, letter => t('csv.columnLabel', { letter }));
}
