import { useController, useForm } from 'react-hook-form';

import type { Category } from '../../../domain/category';
import type { CustomStatistic } from '../../../domain/customStatistic';
import { createId } from '../../../domain/id';
import { MAX_NAME_LENGTH } from '../../../domain/limits';
import { chooseTimeUnit } from '../../../domain/statistics/dayRange';
import {
  createDefinition,
  resolveDefinition,
  type StatisticDefinition,
} from '../../../domain/statistics/definition';
import type { Period } from '../../../domain/statistics/period';
import { cleanText } from '../../../domain/text';
import { validateRequiredText } from '../../../domain/validation';
import { useIssueMessage } from '../../../i18n/useIssueMessage';
import { useCategories } from '../../../store/useCategories';
import type { StatisticDraft } from '../operations/saveStatistic';

interface FormValues extends Pick<CustomStatistic, 'name' | 'chart'> {
  definition: StatisticDefinition;
}

function toFormValues(statistic: CustomStatistic): FormValues {
  const { name, chart, categoryId, fieldId, aggregation, grouping } = statistic;
  return { name, chart, definition: { categoryId, fieldId, aggregation, grouping } };
}

function createFormValues([firstCategory]: readonly Category[], period: Period): FormValues {
  if (!firstCategory) {
    throw new Error('Cannot create a statistic while categories is empty');
  }
  return {
    name: '',
    chart: 'bar',
    definition: createDefinition(firstCategory, chooseTimeUnit(period)),
  };
}

/** Edits `statistic`, or a new one whose grouping suits `period`. */
export function useStatisticForm(statistic: CustomStatistic | undefined, period: Period) {
  const categories = useCategories();
  const getIssueMessage = useIssueMessage();
  const { control, formState, handleSubmit } = useForm<FormValues>({
    defaultValues: statistic ? toFormValues(statistic) : createFormValues(categories, period),
    mode: 'onTouched',
    shouldFocusError: false,
  });

  function validateName(text: string): string | true {
    const issue = validateRequiredText(cleanText(text), MAX_NAME_LENGTH);
    return issue ? getIssueMessage(issue) : true;
  }

  const name = useController({ control, name: 'name', rules: { validate: validateName } });
  const definition = useController({ control, name: 'definition' }).field;
  const chart = useController({ control, name: 'chart' }).field;

  function submitDraft(onValid: (draft: StatisticDraft) => Promise<void>): Promise<void> {
    return handleSubmit(values =>
      onValid({
        ...values.definition,
        id: statistic?.id ?? createId(),
        name: cleanText(values.name),
        chart: values.chart,
      }),
    )();
  }

  return {
    name: name.field,
    nameError: name.fieldState.error?.message,
    definition,
    chart,
    isDirty: formState.isDirty,
    isDefinitionValid: resolveDefinition(definition.value, categories).problem === null,
    submitDraft,
  };
}
