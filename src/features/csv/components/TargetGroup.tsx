import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Group } from '../../../components/lists/Group';
import { InlineError } from '../../../components/lists/InlineError';
import { SelectRow } from '../../../components/lists/SelectRow';
import { TextField } from '../../../components/lists/TextField';
import { toCategoryOption } from '../../../components/screens/categoryOption';
import type { Category } from '../../../domain/category';
import type { CheckedPlan } from '../../../domain/csv/plan/checkPlan';
import { findMissingField } from '../../../domain/csv/plan/problems';
import { validateCategoryName } from '../../../domain/validateCategory';
import { translateIssue } from '../../../i18n/translateIssue';
import { useCategories } from '../../../store/useCategories';
import { tileColors } from '../../../theme/tokens';
import type { DraftActions } from '../hooks/useImportDraft';
import type { ImportOptions } from '../operations/importCsv';
import { TitleColumnRow } from './TitleColumnRow';

interface TargetGroupProps {
  plan: CheckedPlan;
  control: Control<ImportOptions>;
  actions: DraftActions;
}

export function TargetGroup({ plan, control, actions }: TargetGroupProps) {
  const { t } = useTranslation();
  const categories = useCategories();
  const categoryId = plan.isNewCategory ? null : plan.baseCategory.id;
  const missingField = findMissingField(plan);
  const section = t('csv.target.storedCategories');

  return (
    <Group
      header={t('csv.target.header')}
      footer={plan.isNewCategory ? undefined : t('csv.target.addsItems')}
    >
      <SelectRow
        title={t('csv.categoryHeader')}
        options={[
          {
            value: null,
            label: t('csv.target.newCategory'),
            icon: 'plus',
            iconColor: tileColors.indigo,
          },
          ...categories.map(category => ({ ...toCategoryOption(category), section })),
        ]}
        value={categoryId}
        footer={
          missingField && (
            <InlineError message={t('csv.target.missingField', { label: missingField.label })} />
          )
        }
        onChange={value => value !== categoryId && actions.changeCategory(value)}
      />
      {plan.isNewCategory && <NameField category={plan.baseCategory} control={control} />}
      <TitleColumnRow plan={plan} onChange={actions.changePlan} />
    </Group>
  );
}

function NameField({ category, control }: { category: Category; control: Control<ImportOptions> }) {
  const { t } = useTranslation();
  const categories = useCategories();
  const { field, fieldState } = useController({
    control,
    name: 'categoryName',
    rules: {
      validate(name) {
        const issue = validateCategoryName({ ...category, name }, categories);
        return issue ? translateIssue(t, issue) : true;
      },
    },
  });

  return (
    <TextField
      label={t('csv.target.name')}
      returnKeyType="done"
      value={field.value}
      error={fieldState.error?.message}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
    />
  );
}
