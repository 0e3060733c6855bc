import { useTranslation } from 'react-i18next';

import type { OutgoingFile, ShareOutcome } from '../../services/documents';
import { useServices } from '../../services/ServicesContext';
import { useSnackbar } from '../overlays/useSnackbar';
import { Button } from '../primitives/Button';
import { Inset } from '../primitives/Inset';
import { useDocumentPicker } from './useDocumentPicker';

interface FileActionsProps {
  file: OutgoingFile;
  savedMessage: string;
  /** Called after the share sheet has closed, or the file has been saved. */
  onOutcome?: (outcome: ShareOutcome) => Promise<void>;
}

/** The Share and "Save to files" buttons of an exported file. */
export function FileActions({ file, savedMessage, onOutcome }: FileActionsProps) {
  const { t } = useTranslation();
  const { shareSheet } = useServices();
  const documentPicker = useDocumentPicker();
  const showSnackbar = useSnackbar();

  async function handleShare() {
    const outcome = await shareSheet.shareFile(file);
    await onOutcome?.(outcome);
  }

  async function handleSave() {
    if (!(await documentPicker.saveDocument(file))) return;
    showSnackbar(savedMessage);
    await onOutcome?.('delivered');
  }

  return (
    <Inset>
      <Button icon="export-variant" label={t('common.share')} onPress={handleShare} />
      <Button
        variant="secondary"
        icon="folder-download-outline"
        label={t('common.saveToFiles')}
        onPress={handleSave}
      />
    </Inset>
  );
}
