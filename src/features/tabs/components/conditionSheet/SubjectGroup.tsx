import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { FIELD_TYPE_ICONS } from '../../../../components/fields/fieldTypeIcons';
import { Group } from '../../../../components/lists/Group';
import { SelectRow } from '../../../../components/lists/SelectRow';
import { toCategoryOption } from '../../../../components/screens/categoryOption';
import type { Option } from '../../../../components/screens/OptionList';
import type { Category } from '../../../../domain/category';
import { OPERATORS_BY_FIELD_TYPE } from '../../../../domain/condition';
import {
  type ConditionSubject,
  setDraftCategory,
  setDraftSubject,
} from '../../../../domain/conditionDraft';
import { useCategories } from '../../../../store/useCategories';
import { useSettings } from '../../../../store/useSettings';
import type { ConditionForm } from '../../hooks/useConditionForm';

interface SubjectOption extends Option<string> {
  subject: ConditionSubject;
}

export function SubjectGroup({ form: { draft, setDraft, getError } }: { form: ConditionForm }) {
  const { t } = useTranslation();
  const categories = useCategories();
  const { defaultCurrency } = useSettings();
  const category = categories.find(({ id }) => id === draft.categoryId);
  const subjectOptions = listSubjectOptions(t, category);
  const subjectValue = draft.field?.id ?? draft.operator;

  function handleSubjectChange(newValue: string) {
    const option = subjectOptions.find(({ value }) => value === newValue);
    if (option && newValue !== subjectValue) {
      setDraft(setDraftSubject(draft, option.subject, defaultCurrency));
    }
  }

  return (
    <Group footer={category ? undefined : t('tabs.condition.allCategoriesHint')}>
      <SelectRow<string | null>
        title={t('tabs.condition.category')}
        placeholder={t('tabs.condition.choose')}
        options={[
          { value: null, label: t('tabs.allCategories'), icon: 'view-grid' },
          ...categories.map(toCategoryOption),
        ]}
        value={draft.categoryId}
        error={getError('category')}
        onChange={categoryId => setDraft(setDraftCategory(draft, categoryId))}
      />
      <SelectRow
        title={t('tabs.condition.field')}
        placeholder={t('tabs.condition.choose')}
        options={subjectOptions}
        value={subjectValue}
        error={getError('subject')}
        onChange={handleSubjectChange}
      />
    </Group>
  );
}

function listSubjectOptions(t: TFunction, category: Category | undefined): SubjectOption[] {
  const anyTextOption: SubjectOption = {
    subject: 'anyTextContains',
    value: 'anyTextContains',
    label: t('tabs.condition.anyText'),
    subtitle: t('tabs.condition.anyTextHint'),
    icon: 'text-search',
  };
  if (!category) return [anyTextOption];

  const categoryOption: SubjectOption = {
    ...toCategoryOption(category),
    subject: 'inCategory',
    value: 'inCategory',
    label: t('tabs.condition.wholeCategory'),
    subtitle: t('tabs.condition.wholeCategoryHint'),
  };
  const fieldOptions = category.fields
    .filter(field => OPERATORS_BY_FIELD_TYPE[field.type].length > 0)
    .map(field => ({
      subject: field,
      value: field.id,
      label: field.label,
      detail: t(`fieldTypes.${field.type}`),
      icon: FIELD_TYPE_ICONS[field.type],
      section: t('tabs.condition.fields'),
    }));
  return [categoryOption, anyTextOption, ...fieldOptions];
}
