import { toCalendarDay } from '../../../domain/calendarDay';
import { type Progress, reportProgress, type TaskOptions } from '../../../domain/progress';
import { createLocalization, type Localization } from '../../../i18n/createLocalization';
import type { OutgoingFile } from '../../../services/documents';
import type { OperationContext } from '../../operationContext';
import { getSettings } from '../../settings/operations/getSettings';
import { type PdfDocument, renderDocument } from '../markup/renderDocument';
import { getPageLayout } from '../pageLayout';
import { writePdfFile } from './writePdfFile';

const INDETERMINATE_PROGRESS: Progress = { completedCount: 0, totalCount: 0 };

/** Writes a PDF in the app's language, on the paper size of the device's region. */
export async function exportDocument(
  context: OperationContext,
  buildDocument: (localization: Localization) => PdfDocument,
  task: TaskOptions,
): Promise<OutgoingFile> {
  const { clock, deviceLocale } = context.services;
  const localeInfo = deviceLocale.getLocaleInfo();
  const localization = createLocalization(await getSettings(context), localeInfo);
  const layout = getPageLayout(localeInfo.regionCode);
  const today = toCalendarDay(clock.now());
  await reportProgress(task, INDETERMINATE_PROGRESS);

  const pdfDocument = buildDocument(localization);
  const source = renderDocument(pdfDocument, { layout, today }, localization);
  const path = await writePdfFile(context, { name: pdfDocument.name, source, layout, task });
  return { path, mimeType: 'application/pdf' };
}
