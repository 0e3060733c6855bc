import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { FieldForm } from '../../../components/fields/useFieldForm';
import { useDialog } from '../../../components/overlays/useDialog';
import type { PhotoSource } from '../../../services/photos';
import { useOperationContext } from '../../../store/useOperationContext';
import { importPhotos } from '../operations/importPhotos';
import type { DraftPhotoFiles } from './useDraftPhotoFiles';

/** Imports photos into the photo fields of `form`. */
export function usePhotoImport(form: FieldForm, draftFiles: DraftPhotoFiles) {
  const { t } = useTranslation();
  const context = useOperationContext();
  const dialog = useDialog();
  const [pendingImports, setPendingImports] = useState<Promise<boolean>[]>([]);

  /** Resolves with true if every picked photo was added. */
  async function importIntoField(fieldId: string, source: PhotoSource, maxCount: number) {
    const { photos, unreadableCount } = await importPhotos(context, source, maxCount);
    draftFiles.addPhotos(photos);
    const draft = form.getDrafts()[fieldId];
    if (draft?.type === 'photo' && photos.length > 0) {
      form.setDraft(fieldId, { ...draft, photos: [...draft.photos, ...photos] });
    }
    if (unreadableCount > 0) {
      await dialog.alert({
        title: t('items.editor.unreadablePhotosTitle', { count: unreadableCount }),
        message: t('items.editor.unreadablePhotosMessage'),
      });
    }
    return unreadableCount === 0;
  }

  async function addPhotos(fieldId: string, source: PhotoSource, maxCount: number) {
    const pendingImport = importIntoField(fieldId, source, maxCount);
    setPendingImports(imports => [...imports, pendingImport]);
    await pendingImport.finally(() =>
      setPendingImports(imports => imports.filter(other => other !== pendingImport)),
    );
  }

  /** Resolves with false if a photo was not added. The caller of `addPhotos` shows its errors. */
  async function waitForImports(): Promise<boolean> {
    const results = await Promise.allSettled(pendingImports);
    return results.every(result => result.status === 'fulfilled' && result.value);
  }

  return { isImporting: pendingImports.length > 0, addPhotos, waitForImports };
}
