import { useTranslation } from 'react-i18next';

import { useTask } from '../../../components/overlays/useTask';
import type { TaskOptions } from '../../../domain/progress';
import type { StatisticsQuery } from '../../../domain/statistics/report';
import type { OutgoingFile } from '../../../services/documents';
import { useOperationContext } from '../../../store/useOperationContext';
import { exportHistoryPdf } from '../operations/exportHistoryPdf';
import { exportItemsPdf } from '../operations/exportItemsPdf';
import { exportStatisticsPdf } from '../operations/exportStatisticsPdf';

/**
 * Each function writes a PDF behind the progress panel, then opens the share sheet. The operations
 * are not endpoints, because they change no stored data and their results must not be cached.
 */
export function usePdfExport() {
  const { t } = useTranslation();
  const context = useOperationContext();
  const runTask = useTask();

  async function sharePdf(exportPdf: (task: TaskOptions) => Promise<OutgoingFile>) {
    const file = await runTask({ label: t('pdf.creating'), isCancellable: true }, exportPdf);
    await context.services.shareSheet.shareFile(file);
  }

  return {
    exportItems: (itemIds: readonly string[]) =>
      sharePdf(task => exportItemsPdf(context, itemIds, task)),
    exportHistory: (itemId: string) => sharePdf(task => exportHistoryPdf(context, itemId, task)),
    exportStatistics: (query: StatisticsQuery) =>
      sharePdf(task => exportStatisticsPdf(context, query, task)),
  };
}
