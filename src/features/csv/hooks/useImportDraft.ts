import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDocumentPicker } from '../../../components/files/useDocumentPicker';
import { useTask } from '../../../components/overlays/useTask';
import { DEFAULT_ENCODING } from '../../../domain/csv/file/encodings';
import type { CsvFormat } from '../../../domain/csv/file/parseTable';
import { type CheckedPlan, checkPlan } from '../../../domain/csv/plan/checkPlan';
import type { ImportPlan } from '../../../domain/csv/plan/importPlan';
import { AppError } from '../../../domain/errors';
import type { TaskOptions } from '../../../domain/progress';
import { useOperationContext } from '../../../store/useOperationContext';
import { parseCsvFile } from '../operations/parseCsvFile';
import { planImport, type PlanRequest } from '../operations/planImport';
import { type CsvFile, readCsvFile } from '../operations/readCsvFile';

interface ImportChoices extends Pick<PlanRequest, 'categoryId'> {
  file: CsvFile;
  format: CsvFormat;
}

export interface ImportDraft extends ImportChoices {
  plan: CheckedPlan;
  /** Whether the user has changed the suggested plan. */
  isEdited: boolean;
}

/** Each action checks the cells as a cancellable task, and keeps the draft if it fails. */
export interface DraftActions {
  changeFormat: (format: CsvFormat) => Promise<void>;
  changeCategory: (categoryId: string | null) => Promise<void>;
  changePlan: (plan: ImportPlan) => Promise<void>;
}

interface PickState {
  draft?: ImportDraft;
  /** Why the last picked file was refused. */
  error?: AppError;
}

/** Picks a file and holds its plan until it is imported. */
export function useImportDraft() {
  const { t } = useTranslation();
  const context = useOperationContext();
  const documentPicker = useDocumentPicker();
  const runTask = useTask();
  const [state, setState] = useState<PickState>({});

  async function updateDraft(buildDraft: (task: TaskOptions) => Promise<ImportDraft>) {
    const options = { label: t('csv.import.checking'), isCancellable: true };
    setState({ draft: await runTask(options, buildDraft) });
  }

  async function createDraft(choices: ImportChoices, task: TaskOptions): Promise<ImportDraft> {
    const { file, categoryId } = choices;
    const table = await parseCsvFile(context, choices);
    const plan = await planImport(context, { fileName: file.name, table, categoryId, task });
    return { ...choices, plan, isEdited: false };
  }

  async function pickFile(): Promise<void> {
    const document = await documentPicker.pickDocument();
    if (!document) return;
    setState({});
    try {
      await updateDraft(async task => {
        const file = await readCsvFile(context, document);
        return createDraft({ file, format: { encoding: DEFAULT_ENCODING } }, task);
      });
    } catch (cause) {
      if (!(cause instanceof AppError) || cause.code === 'cancelled') throw cause;
      setState({ error: cause });
    }
  }

  function getActions(draft: ImportDraft): DraftActions {
    const { table, checks } = draft.plan;
    const fileName = draft.file.name;
    return {
      changeFormat: format => updateDraft(task => createDraft({ ...draft, format }, task)),
      changeCategory: categoryId =>
        updateDraft(async task => {
          const plan = await planImport(context, { fileName, table, categoryId, task });
          return { ...draft, categoryId, plan, isEdited: false };
        }),
      changePlan: editedPlan =>
        updateDraft(async task => {
          const plan = await checkPlan(editedPlan, checks, task);
          return { ...draft, plan, isEdited: true };
        }),
    };
  }

  return { ...state, pickFile, getActions };
}
