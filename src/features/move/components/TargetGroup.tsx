import { useTranslation } from 'react-i18next';

import { Group } from '../../../components/lists/Group';
import { SelectRow } from '../../../components/lists/SelectRow';
import type { MoveInventory } from '../../../domain/move/moveInventory';
import type { MovePlan } from '../../../domain/move/planMove';
import { listTargetEffects } from '../describeMove';
import { useTargetOptions } from '../hooks/useTargetOptions';

interface TargetGroupProps {
  plan: MovePlan;
  inventory: MoveInventory;
  onChange: (categoryId: string) => void;
}

export function TargetGroup({ plan, inventory, onChange }: TargetGroupProps) {
  const { t } = useTranslation();
  const options = useTargetOptions(inventory);
  const selectedOption = options.find(({ value }) => value === plan.targetCategory.id);
  const title = t('move.moveTo');
  const { name } = plan.targetCategory;

  return (
    <Group header={title} footer={listTargetEffects(t, plan).join('\n')}>
      <SelectRow
        title={name}
        sheetTitle={title}
        accessibilityLabel={`${title}, ${name}`}
        subtitle={selectedOption?.subtitle}
        icon={selectedOption?.icon}
        iconColor={selectedOption?.iconColor}
        options={options}
        value={plan.targetCategory.id}
        valueLabel=""
        onChange={onChange}
      />
    </Group>
  );
}
