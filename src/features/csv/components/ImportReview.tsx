import { useEffect } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/primitives/Button';
import { Inset } from '../../../components/primitives/Inset';
import { TextButton } from '../../../components/primitives/TextButton';
import { EditorHeader } from '../../../components/screens/EditorHeader';
import { FormScreen } from '../../../components/screens/FormScreen';
import { useEditor } from '../../../components/screens/useEditor';
import { canImport, countValidRows } from '../../../domain/csv/plan/problems';
import { suggestCategoryName } from '../../../domain/csv/plan/suggestCategory';
import { useCategories } from '../../../store/useCategories';
import type { DraftActions, ImportDraft } from '../hooks/useImportDraft';
import type { ImportOptions } from '../operations/importCsv';
import { ColumnsGroup } from './ColumnsGroup';
import { FileGroup } from './FileGroup';
import { PreviewGroup } from './PreviewGroup';
import { ProblemsGroup } from './ProblemsGroup';
import { QuestionGroup } from './QuestionGroup';
import { TargetGroup } from './TargetGroup';

interface ImportReviewProps {
  draft: ImportDraft;
  actions: DraftActions;
  onImport: (options: ImportOptions) => Promise<void>;
  onPickAnother: () => void;
}

export function ImportReview({ draft, actions, onImport, onPickAnother }: ImportReviewProps) {
  const { t } = useTranslation();
  const { file, plan, isEdited } = draft;
  const categoryName = suggestCategoryName(file.name, useCategories());
  const { control, formState, handleSubmit, setValue } = useForm<ImportOptions>({
    defaultValues: { categoryName, skipsProblemRows: false },
    mode: 'onTouched',
    shouldFocusError: false,
  });
  const editor = useEditor(isEdited || formState.isDirty);
  const skipsProblemRows = useWatch({ control, name: 'skipsProblemRows' });
  const itemCount = skipsProblemRows ? countValidRows(plan) : plan.table.rowNumbers.length;
  const showsError = editor.submitCount > 0;

  // The user agrees to leave out the rows that are listed, not those that a later change affects.
  const problemRowCount = plan.problemRowIndexes.length;
  useEffect(() => setValue('skipsProblemRows', false), [setValue, problemRowCount]);

  const handleImport = handleSubmit(async options => {
    if (canImport(plan, options.skipsProblemRows)) await onImport(options);
  });

  return (
    <FormScreen submitCount={editor.submitCount}>
      <EditorHeader
        editor={editor}
        title={t('csv.import.title')}
        saveLabel={t('csv.import.submit')}
        onSave={handleImport}
      />
      <FileGroup fileName={file.name} plan={plan} onChangeFormat={actions.changeFormat} />
      <TargetGroup plan={plan} control={control} actions={actions} />
      {plan.checks.map(check => (
        <QuestionGroup
          key={check.column.index}
          plan={plan}
          check={check}
          showsError={showsError}
          onChange={actions.changePlan}
        />
      ))}
      <ProblemsGroup plan={plan} control={control} showsError={showsError} />
      <PreviewGroup plan={plan} />
      <ColumnsGroup plan={plan} onChange={actions.changePlan} />
      <Inset>
        <Button
          label={t('csv.import.submitCount', { count: itemCount })}
          onPress={() => editor.save(handleImport)}
        />
        <TextButton label={t('common.chooseAnotherFile')} onPress={onPickAnother} />
      </Inset>
    </FormScreen>
  );
}
