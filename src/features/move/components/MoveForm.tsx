import { useTranslation } from 'react-i18next';

import { EditorHeader } from '../../../components/screens/EditorHeader';
import { ScrollScreen } from '../../../components/screens/Screen';
import { countExcessFields } from '../../../domain/move/moveEffects';
import type { MoveInventory } from '../../../domain/move/moveInventory';
import { useMoveForm } from '../hooks/useMoveForm';
import { MoveBanners } from './MoveBanners';
import { SourceGroup } from './SourceGroup';
import { TargetGroup } from './TargetGroup';

interface MoveFormProps {
  itemIds: string[];
  inventory: MoveInventory;
  initialTargetId: string;
}

export function MoveForm({ itemIds, inventory, initialTargetId }: MoveFormProps) {
  const { t } = useTranslation();
  const { plan, editor, setTarget, addOverrides, handleMove } = useMoveForm(
    itemIds,
    inventory,
    initialTargetId,
  );

  return (
    <ScrollScreen>
      <EditorHeader
        editor={editor}
        title={t('move.title')}
        saveLabel={t('move.move')}
        isSaveDisabled={countExcessFields(plan) > 0}
        onSave={handleMove}
      />
      <TargetGroup plan={plan} inventory={inventory} onChange={setTarget} />
      <MoveBanners plan={plan} onOverride={addOverrides} />
      {plan.sources.map(source => (
        <SourceGroup
          key={source.category.id}
          plan={plan}
          source={source}
          onOverride={addOverrides}
        />
      ))}
    </ScrollScreen>
  );
}
