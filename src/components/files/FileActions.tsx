import { useTranslation } from 'react-i18next';

import type { OutgoingFile } from '../../services/documents';
import { useServices } from '../../services/ServicesContext';
import { useSnackbar } from '../overlays/useSnackbar';
import { Button } from '../primitives/Button';
import { Inset } from '../primitives/Inset';
import { useDocumentPicker } from './useDocumentPicker';

/** The Share and "Save to files" buttons of an exported file. */
export function FileActions({ file, savedMessage }: { file: OutgoingFile; savedMessage: string }) {
  const { t } = useTranslation();
  const { shareSheet } = useServices();
  const documentPicker = useDocumentPicker();
  const showSnackbar = useSnackbar();

  async function handleSave() {
    if (await documentPicker.saveDocument(file)) showSnackbar(savedMessage);
  }

  return (
    <Inset>
      <Button
        icon="export-variant"
        label={t('common.share')}
        onPress={() => shareSheet.shareFile(file)}
      />
      <Button
        variant="secondary"
        icon="folder-download-outline"
        label={t('common.saveToFiles')}
        onPress={handleSave}
      />
    </Inset>
  );
}
