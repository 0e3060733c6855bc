import { useTranslation } from 'react-i18next';

import { GroupHeader } from '../../../../components/lists/Group';
import { Chip } from '../../../../components/primitives/Chip';
import { ChipRow } from '../../../../components/primitives/ChipRow';
import { Inset } from '../../../../components/primitives/Inset';
import { OPERATORS_BY_FIELD_TYPE } from '../../../../domain/condition';
import { setDraftOperator } from '../../../../domain/conditionDraft';
import { useSettings } from '../../../../store/useSettings';
import { describeOperator } from '../../describeCondition';
import type { ConditionForm } from '../../hooks/useConditionForm';

export function OperatorChips({ form: { draft, setDraft } }: { form: ConditionForm }) {
  const { t } = useTranslation();
  const { defaultCurrency } = useSettings();
  const { field } = draft;

  if (!field) return null;
  return (
    <>
      <GroupHeader>{t('tabs.condition.operator')}</GroupHeader>
      <Inset>
        <ChipRow role="radiogroup" aria-label={t('tabs.condition.operator')}>
          {OPERATORS_BY_FIELD_TYPE[field.type].map(operator => (
            <Chip
              key={operator}
              role="radio"
              label={describeOperator(t, operator, field.type)}
              isSelected={operator === draft.operator}
              onPress={() => setDraft(setDraftOperator(draft, operator, defaultCurrency))}
            />
          ))}
        </ChipRow>
      </Inset>
    </>
  );
}
