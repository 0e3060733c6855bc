import { useState } from 'react';

import type { Condition } from '../../../domain/condition';
import {
  type ConditionDraft,
  createConditionDraft,
  toConditionDraft,
} from '../../../domain/conditionDraft';
import { type ConditionIssues, parseConditionDraft } from '../../../domain/parseConditionDraft';
import { useFormatters } from '../../../i18n/useFormatters';
import { useIssueMessage } from '../../../i18n/useIssueMessage';
import { useCategories } from '../../../store/useCategories';
import { useSettings } from '../../../store/useSettings';

export type ConditionForm = ReturnType<typeof useConditionForm>;

/** Edits `initialCondition`, or without one, a new condition for `defaultCategoryId`. */
export function useConditionForm(
  initialCondition: Condition | undefined,
  defaultCategoryId: string | null,
) {
  const categories = useCategories();
  const { separators } = useFormatters();
  const { defaultCurrency } = useSettings();
  const getIssueMessage = useIssueMessage();
  const [initialDraft] = useState(() =>
    initialCondition
      ? toConditionDraft(initialCondition, categories, separators, defaultCurrency)
      : createConditionDraft(defaultCategoryId),
  );
  const [draft, setDraft] = useState(initialDraft);
  // Errors belong to the draft that was blurred or submitted, so the next edit clears them.
  const [blurredDraft, setBlurredDraft] = useState<ConditionDraft>();
  const [submittedDraft, setSubmittedDraft] = useState<ConditionDraft>();
  const { condition, issues } = parseConditionDraft(draft, categories, separators);

  function getError(name: keyof ConditionIssues): string | undefined {
    const issue = issues?.[name];
    const isVisible =
      draft === submittedDraft || (draft === blurredDraft && issue?.code !== 'required');
    return issue && isVisible ? getIssueMessage(issue) : undefined;
  }

  /** Shows every error, or calls `onValid`. */
  function submitForm(onValid: (validCondition: Condition) => void) {
    setSubmittedDraft(draft);
    if (condition) onValid(condition);
  }

  return {
    draft,
    /** Undefined while the draft is incomplete or invalid. */
    condition,
    isDirty: draft !== initialDraft,
    setDraft,
    getError,
    submitForm,
    handleBlur: () => setBlurredDraft(draft),
  };
}
