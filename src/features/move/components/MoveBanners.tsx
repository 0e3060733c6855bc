import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/primitives/Banner';
import type { Action } from '../../../components/primitives/Button';
import { MAX_FIELD_COUNT } from '../../../domain/limits';
import {
  countExcessFields,
  type DateChange,
  findStatisticsDateDestination,
  listDateChanges,
} from '../../../domain/move/moveEffects';
import type { MovePlan } from '../../../domain/move/planMove';
import { describeDateChange } from '../describeMove';
import type { SetDestination } from '../hooks/useMoveForm';

/** The problems that no single field's row can show. */
export function MoveBanners({ plan, onChange }: { plan: MovePlan; onChange: SetDestination }) {
  const { t } = useTranslation();
  const excessFieldCount = countExcessFields(plan);

  function getKeepDateAction({ sourceCategory, oldField }: DateChange): Action | undefined {
    const destination = findStatisticsDateDestination(plan);
    if (!oldField || destination === undefined) return undefined;
    return {
      label: t('move.dateChange.keep'),
      onPress: () => onChange(sourceCategory, oldField.id, destination),
    };
  }

  return (
    <>
      {excessFieldCount > 0 && (
        <Banner
          tone="danger"
          title={t('move.fieldLimit.title')}
          message={t('move.fieldLimit.message', { count: excessFieldCount, max: MAX_FIELD_COUNT })}
        />
      )}
      {listDateChanges(plan).map(change => (
        <Banner
          key={change.sourceCategory.id}
          tone="warning"
          message={describeDateChange(t, change)}
          action={getKeepDateAction(change)}
        />
      ))}
    </>
  );
}
