import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useTask } from '../../../components/overlays/useTask';
import { Header } from '../../../components/screens/Header';
import { ScrollScreen } from '../../../components/screens/Screen';
import { EmptyState } from '../../../components/states/EmptyState';
import type { ScreenProps } from '../../../navigation/types';
import { useCategories } from '../../../store/useCategories';
import { useOperationContext } from '../../../store/useOperationContext';
import { ExportResult } from '../components/ExportResult';
import { ExportScopes } from '../components/ExportScopes';
import { type CsvScope, exportCsv, type ExportedCsv } from '../operations/exportCsv';

export function CsvExportScreen({ navigation }: ScreenProps<'CsvExport'>) {
  const { t } = useTranslation();
  const context = useOperationContext();
  const categories = useCategories();
  const runTask = useTask();
  const [result, setResult] = useState<ExportedCsv>();

  async function handleExport(scope: CsvScope) {
    const exportedCsv = await runTask(
      { label: t('csv.export.progress'), isCancellable: true },
      task => exportCsv(context, { scope, task }),
    );
    setResult(exportedCsv);
    await context.services.shareSheet.shareFile(exportedCsv.file);
  }

  if (result) return <ExportResult result={result} />;
  return (
    <ScrollScreen>
      <Header title={t('csv.export.title')} />
      {categories.length > 0 ? (
        <ExportScopes onExport={handleExport} />
      ) : (
        <EmptyState
          icon="table"
          title={t('csv.export.emptyTitle')}
          message={t('csv.export.emptyMessage')}
          action={{
            label: t('csv.export.createCategory'),
            onPress: () => navigation.replace('CategoryEditor'),
          }}
        />
      )}
    </ScrollScreen>
  );
}
