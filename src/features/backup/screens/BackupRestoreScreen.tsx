import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FilePrompt } from '../../../components/files/FilePrompt';
import { usePressHandler } from '../../../components/primitives/usePressHandler';
import { Header } from '../../../components/screens/Header';
import { Screen } from '../../../components/screens/Screen';
import { QueryContent } from '../../../components/states/QueryContent';
import type { RestoreMode } from '../../../domain/backup/restoreResult';
import { useOnPresented } from '../../../navigation/useOnPresented';
import { useCountStoredRecordsQuery } from '../api';
import { RestoreReport } from '../components/RestoreReport';
import { RestoreReview } from '../components/RestoreReview';
import { usePickedBackup } from '../hooks/usePickedBackup';
import { type CompletedRestore, useRestoreBackup } from '../hooks/useRestoreBackup';
import type { CheckedBackup } from '../operations/checkBackup';

export function BackupRestoreScreen() {
  const { t } = useTranslation();
  const storedCountsQuery = useCountStoredRecordsQuery();
  const { backup, error, pickBackup, releaseBackup } = usePickedBackup();
  const restoreBackup = useRestoreBackup();
  const [result, setResult] = useState<CompletedRestore>();
  const handlePick = usePressHandler(pickBackup);
  useOnPresented(handlePick);

  async function handleRestore(checkedBackup: CheckedBackup, mode: RestoreMode) {
    const completedRestore = await restoreBackup(checkedBackup, mode);
    if (completedRestore) {
      setResult(completedRestore);
      releaseBackup();
    }
  }

  if (result) return <RestoreReport result={result} />;
  return (
    <Screen>
      <Header title={t('backup.restore.title')} />
      {backup ? (
        <QueryContent query={storedCountsQuery}>
          {storedCounts => (
            <RestoreReview
              backup={backup}
              storedCounts={storedCounts}
              onRestore={mode => handleRestore(backup, mode)}
              onPickAnother={handlePick}
            />
          )}
        </QueryContent>
      ) : (
        <FilePrompt
          icon="backup-restore"
          title={t('backup.restore.pickTitle')}
          message={t('backup.restore.pickMessage')}
          errorTitle={t('backup.restore.failedTitle')}
          error={error}
          onPick={handlePick}
        />
      )}
    </Screen>
  );
}
