import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDocumentPicker } from '../../../components/files/useDocumentPicker';
import { useDialog } from '../../../components/overlays/useDialog';
import { useTask } from '../../../components/overlays/useTask';
import type { Encryption } from '../../../domain/backup/format/manifest';
import { AppError } from '../../../domain/errors';
import { useOperationContext } from '../../../store/useOperationContext';
import { checkBackup, type CheckedBackup } from '../operations/checkBackup';
import { deriveVerifiedKey } from '../operations/envelope';
import { closeBackup, openBackup, type OpenedBackup } from '../operations/openBackup';

interface PickState {
  backup?: CheckedBackup;
  /** Why the last picked file was refused. */
  error?: AppError;
}

/** Picks, unlocks and checks a file. Its staging files last until it is replaced or released. */
export function usePickedBackup() {
  const { t } = useTranslation();
  const context = useOperationContext();
  const documentPicker = useDocumentPicker();
  const dialog = useDialog();
  const runTask = useTask();
  const [{ backup, error }, setState] = useState<PickState>({});
  const releaseBackup = () => setState({});

  useEffect(() => {
    return () => {
      if (backup) void closeBackup(context, backup);
    };
  }, [context, backup]);

  async function requestKey(encryption: Encryption): Promise<Uint8Array> {
    let key: Uint8Array | undefined;
    const password = await dialog.prompt({
      title: t('backup.restore.passwordTitle'),
      message: t('backup.restore.passwordMessage'),
      label: t('backup.password'),
      confirmLabel: t('backup.restore.unlock'),
      isSecure: true,
      async validate(text) {
        key = await deriveVerifiedKey(context.services.crypto, text, encryption);
        return null;
      },
    });
    if (password === null || !key) throw new AppError('cancelled');
    return key;
  }

  async function unlockBackup(openedBackup: OpenedBackup): Promise<CheckedBackup> {
    try {
      const { encryption } = openedBackup.manifest;
      const key = encryption ? await requestKey(encryption) : null;
      return await runTask({ label: t('backup.restore.checking'), isCancellable: true }, task =>
        checkBackup(context, { backup: openedBackup, key, task }),
      );
    } catch (cause) {
      await closeBackup(context, openedBackup);
      throw cause;
    }
  }

  async function pickBackup(): Promise<void> {
    const document = await documentPicker.pickDocument();
    if (!document) return;
    releaseBackup();
    try {
      const openedBackup = await runTask({ label: t('backup.restore.opening') }, () =>
        openBackup(context, document),
      );
      setState({ backup: await unlockBackup(openedBackup) });
    } catch (cause) {
      if (!(cause instanceof AppError) || cause.code === 'cancelled') throw cause;
      setState({ error: cause });
    }
  }

  return { backup, error, pickBackup, releaseBackup };
}
