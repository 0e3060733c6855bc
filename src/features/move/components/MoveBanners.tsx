import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/primitives/Banner';
import { MAX_FIELD_COUNT } from '../../../domain/limits';
import type { FieldOverride } from '../../../domain/move/fieldOverrides';
import { countExcessFields, listDateKeepingOverrides } from '../../../domain/move/moveEffects';
import type { MovePlan } from '../../../domain/move/planMove';
import { describeDateChanges } from '../describeMove';

interface MoveBannersProps {
  plan: MovePlan;
  onOverride: (overrides: FieldOverride[]) => void;
}

/** The problems that no single field's row can show. */
export function MoveBanners({ plan, onOverride }: MoveBannersProps) {
  const { t } = useTranslation();
  const excessFieldCount = countExcessFields(plan);
  const dateMessage = describeDateChanges(t, plan);
  const dateOverrides = listDateKeepingOverrides(plan);
  const keepDatesAction = {
    label: t('move.dateChange.keep'),
    onPress: () => onOverride(dateOverrides),
  };

  return (
    <>
      {excessFieldCount > 0 && (
        <Banner
          tone="danger"
          title={t('move.fieldLimit.title')}
          message={t('move.fieldLimit.message', { count: excessFieldCount, max: MAX_FIELD_COUNT })}
        />
      )}
      {dateMessage !== null && (
        <Banner
          tone="warning"
          message={dateMessage}
          action={dateOverrides.length > 0 ? keepDatesAction : undefined}
        />
      )}
    </>
  );
}
