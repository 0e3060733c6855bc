import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';

import { ActionRow } from '../../../components/lists/ActionRow';
import { Group } from '../../../components/lists/Group';
import { InlineError } from '../../../components/lists/InlineError';
import { useDialog } from '../../../components/overlays/useDialog';
import { groupBy } from '../../../domain/collections';
import type { Condition } from '../../../domain/condition';
import { MAX_CONDITION_COUNT } from '../../../domain/limits';
import { useCategories } from '../../../store/useCategories';
import { spacing } from '../../../theme/tokens';
import { describeCategory } from '../describeCondition';
import { ConditionRow } from './ConditionRow';
import { ConditionSheet } from './conditionSheet/ConditionSheet';

interface ConditionGroupsProps {
  conditions: Condition[];
  isSubmitted: boolean;
  onChange: (conditions: Condition[]) => void;
}

/** One group of conditions for each category, and the sheet that edits a condition. */
export function ConditionGroups({ conditions, isSubmitted, onChange }: ConditionGroupsProps) {
  const { t } = useTranslation();
  const dialog = useDialog();
  const categories = useCategories();
  // `condition` is absent while a new one is edited.
  const [openSheet, setOpenSheet] = useState<{ condition?: Condition } | null>(null);
  const groups = [...groupBy(conditions, condition => condition.categoryId)];
  const defaultCategoryId = groups.at(-1)?.[0] ?? categories[0]?.id ?? null;

  async function handleAdd() {
    if (conditions.length < MAX_CONDITION_COUNT) {
      setOpenSheet({});
      return;
    }
    await dialog.alert({
      title: t('tabs.builder.conditionLimitTitle'),
      message: t('tabs.builder.conditionLimit', { max: MAX_CONDITION_COUNT }),
    });
  }

  function handleDone(newCondition: Condition) {
    onChange(
      openSheet?.condition
        ? conditions.map(condition =>
            condition === openSheet.condition ? newCondition : condition,
          )
        : [...conditions, newCondition],
    );
  }

  const addRow = <ActionRow label={t('tabs.builder.addCondition')} onPress={handleAdd} />;
  return (
    <>
      {groups.length === 0 && (
        <Group
          header={t('tabs.builder.conditions')}
          footer={isSubmitted ? undefined : t('tabs.builder.conditionsHint')}
        >
          {addRow}
        </Group>
      )}
      {groups.length === 0 && isSubmitted && (
        <GroupError>
          <InlineError message={t('tabs.builder.noConditions')} />
        </GroupError>
      )}
      {groups.map(([categoryId, categoryConditions], groupIndex) => {
        const isLast = groupIndex === groups.length - 1;
        return (
          <Group
            key={categoryId}
            header={t('tabs.builder.categoryConditions', {
              name: describeCategory(t, categoryId, categories),
            })}
            footer={isLast && groups.length > 1 ? t('tabs.builder.categoriesHint') : undefined}
          >
            {categoryConditions.map((condition, index) => (
              <ConditionRow
                key={index}
                condition={condition}
                onPress={() => setOpenSheet({ condition })}
                onRemove={() => onChange(conditions.filter(other => other !== condition))}
              />
            ))}
            {isLast && addRow}
          </Group>
        );
      })}
      {openSheet && (
        <ConditionSheet
          initialCondition={openSheet.condition}
          defaultCategoryId={defaultCategoryId}
          onDone={handleDone}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </>
  );
}

// Takes the position of the footer of the group above it.
const GroupError = styled.View`
  margin: -${spacing.sm + 2}px ${spacing.xxxl}px ${spacing.lg}px;
`;
