import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TagsInput } from '../../../components/fields/TagsInput';
import { Group } from '../../../components/lists/Group';
import { SwitchRow } from '../../../components/lists/ToggleRows';
import { useSnackbar } from '../../../components/overlays/useSnackbar';
import { useTask } from '../../../components/overlays/useTask';
import { FormScreen } from '../../../components/screens/FormScreen';
import { Sheet } from '../../../components/screens/Sheet';
import { useSheet } from '../../../components/screens/useSheet';
import { QueryContent } from '../../../components/states/QueryContent';
import { findTagsField } from '../../../domain/bulkTags';
import type { DraftOfType } from '../../../domain/fieldDraft';
import { appendTags } from '../../../domain/tags';
import { validateValue } from '../../../domain/validateValue';
import { useIssueMessage } from '../../../i18n/useIssueMessage';
import { useCategories } from '../../../store/useCategories';
import { useAddTagsMutation, useCountSelectedItemsByCategoryQuery } from '../api';

interface AddTagSheetProps {
  itemIds: readonly string[];
  onClose: () => void;
}

export function AddTagSheet({ itemIds, onClose }: AddTagSheetProps) {
  const { t } = useTranslation();
  const sheet = useSheet(onClose);
  const runTask = useTask();
  const showSnackbar = useSnackbar();
  const getIssueMessage = useIssueMessage();
  const [addTags] = useAddTagsMutation();
  const countsQuery = useCountSelectedItemsByCategoryQuery(itemIds);
  const [draft, setDraft] = useState<DraftOfType<'tags'>>({
    type: 'tags',
    tags: [],
    pendingText: '',
  });
  const [isAddingField, setIsAddingField] = useState(true);

  const getItemCount = (categoryId: string) => countsQuery.data?.[categoryId] ?? 0;
  const categoriesWithoutField = useCategories().filter(
    category => getItemCount(category.id) > 0 && !findTagsField(category),
  );
  const skippedCount = isAddingField
    ? 0
    : categoriesWithoutField.reduce((count, { id }) => count + getItemCount(id), 0);
  const targetCount = itemIds.length - skippedCount;
  const tags = appendTags(draft.tags, draft.pendingText);
  const issue = validateValue({ type: 'tags', tags });

  async function handleDone() {
    const newFieldLabel = isAddingField ? t('fieldTypes.tags') : null;
    const count = await runTask({ label: t('selection.addingTags'), isCancellable: true }, task =>
      addTags({ itemIds, tags, newFieldLabel, ...task }).unwrap(),
    );
    sheet.close(() => showSnackbar(t('selection.tagged', { count })));
  }

  return (
    <Sheet
      sheet={sheet}
      title={t('selection.addTag')}
      isDirty={tags.length > 0}
      doneLabel={t('common.add')}
      isDoneDisabled={tags.length === 0 || issue !== null || targetCount === 0}
      onDone={handleDone}
    >
      <QueryContent query={countsQuery}>
        {() => (
          <FormScreen>
            <Group footer={t('selection.tagsFooter', { count: targetCount })}>
              <TagsInput
                label={t('fieldTypes.tags')}
                draft={draft}
                error={issue ? getIssueMessage(issue) : undefined}
                keyboard={{ autoFocus: true }}
                onChange={setDraft}
              />
            </Group>
            {categoriesWithoutField.length > 0 && (
              <Group
                footer={
                  isAddingField
                    ? t('selection.addFieldFooter')
                    : t('selection.skippedFooter', { count: skippedCount })
                }
              >
                <SwitchRow
                  title={t('selection.addField')}
                  subtitle={categoriesWithoutField.map(({ name }) => name).join(', ')}
                  value={isAddingField}
                  onChange={setIsAddingField}
                />
              </Group>
            )}
          </FormScreen>
        )}
      </QueryContent>
    </Sheet>
  );
}
