import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FilePrompt } from '../../../components/files/FilePrompt';
import { useTask } from '../../../components/overlays/useTask';
import { usePressHandler } from '../../../components/primitives/usePressHandler';
import { useCancelAction } from '../../../components/screens/EditorHeader';
import { Header } from '../../../components/screens/Header';
import { Screen } from '../../../components/screens/Screen';
import type { CheckedPlan } from '../../../domain/csv/plan/checkPlan';
import { useOnPresented } from '../../../navigation/useOnPresented';
import { useNotificationPermission } from '../../../store/useNotificationPermission';
import { useImportCsvMutation } from '../api';
import { ImportReport } from '../components/ImportReport';
import { ImportReview } from '../components/ImportReview';
import { useImportDraft } from '../hooks/useImportDraft';
import type { ImportOptions, ImportResult } from '../operations/importCsv';

export function CsvImportScreen() {
  const { t } = useTranslation();
  const runTask = useTask();
  const cancelAction = useCancelAction();
  const { requestPermission } = useNotificationPermission();
  const [importCsv] = useImportCsvMutation();
  const { draft, error, pickFile, getActions } = useImportDraft();
  const [result, setResult] = useState<ImportResult>();
  const handlePick = usePressHandler(pickFile);
  useOnPresented(handlePick);

  async function handleImport(plan: CheckedPlan, options: ImportOptions) {
    const importResult = await runTask(
      { label: t('csv.import.progress'), isCancellable: true },
      task => importCsv({ ...options, plan, task }).unwrap(),
    );
    setResult(importResult);
    if (importResult.hasAlertDates) void requestPermission();
  }

  if (result) return <ImportReport result={result} />;
  if (draft) {
    return (
      <ImportReview
        draft={draft}
        actions={getActions(draft)}
        onImport={options => handleImport(draft.plan, options)}
        onPickAnother={handlePick}
      />
    );
  }
  return (
    <Screen>
      <Header title={t('csv.import.title')} left={[cancelAction]} />
      <FilePrompt
        icon="file-delimited"
        title={t('csv.import.pickTitle')}
        message={t('csv.import.pickMessage')}
        errorTitle={t('csv.import.failedTitle')}
        error={error}
        onPick={handlePick}
      />
    </Screen>
  );
}
