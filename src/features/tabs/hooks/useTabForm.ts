import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSnackbar } from '../../../components/overlays/useSnackbar';
import { useEditor } from '../../../components/screens/useEditor';
import { isTabDraftValid, type TabDraft } from '../../../domain/tabDraft';
import { cleanText } from '../../../domain/text';
import { useOpenTabRoot } from '../../../navigation/useOpenTabRoot';
import { useCategories } from '../../../store/useCategories';
import { useSaveTabMutation } from '../api';
import { useDeleteTab } from './useDeleteTab';

/** Holds the Tab Builder's unsaved draft. Nothing is written before `handleSave`. */
export function useTabForm(initialDraft: TabDraft, isNew: boolean) {
  const { t } = useTranslation();
  const categories = useCategories();
  const openTabRoot = useOpenTabRoot();
  const showSnackbar = useSnackbar();
  const deleteTab = useDeleteTab();
  const [saveTab] = useSaveTabMutation();
  const [draft, setDraft] = useState(initialDraft);
  const editor = useEditor(JSON.stringify(draft) !== JSON.stringify(initialDraft));

  function updateDraft(changes: Partial<TabDraft>) {
    setDraft(currentDraft => ({ ...currentDraft, ...changes }));
  }

  async function handleSave() {
    if (!isTabDraftValid(draft, categories)) return;
    await saveTab(draft).unwrap();
    if (isNew) {
      editor.close(() => openTabRoot('Home', { tabId: draft.id }));
    } else {
      editor.close();
    }
    showSnackbar(t('tabs.saved', { name: cleanText(draft.name) }));
  }

  async function handleDelete() {
    await deleteTab(draft);
    editor.close();
  }

  return { draft, updateDraft, editor, handleSave, handleDelete };
}
