import { useTranslation } from 'react-i18next';

import { FIELD_TYPE_ICONS } from '../../../components/fields/fieldTypeIcons';
import { Group } from '../../../components/lists/Group';
import { Row } from '../../../components/lists/Row';
import { Icon } from '../../../components/primitives/Icon';
import { getTitleField } from '../../../domain/category';
import type { FieldOverride } from '../../../domain/move/fieldOverrides';
import type { MovePlan, SourcePlan } from '../../../domain/move/planMove';
import { MappingRow } from './MappingRow';

interface SourceGroupProps {
  plan: MovePlan;
  source: SourcePlan;
  onOverride: (overrides: FieldOverride[]) => void;
}

/** Shows where each field of one source category goes. */
export function SourceGroup({ plan, source, onOverride }: SourceGroupProps) {
  const { t } = useTranslation();
  const { category, fields, itemCount, trashedItemCount } = source;

  return (
    <Group
      header={t('move.source', { name: category.name, count: itemCount })}
      footer={trashedItemCount > 0 ? t('move.trashed', { count: trashedItemCount }) : undefined}
    >
      <Row
        title={getTitleField(category).label}
        subtitle={t('move.valueCount', { count: itemCount })}
        value={t('move.toField', { label: getTitleField(plan.targetCategory).label })}
        icon={FIELD_TYPE_ICONS.text}
        trailing={<Icon name="lock-outline" size={14} tone="muted" />}
      />
      {fields.map(mapping => (
        <MappingRow
          key={mapping.field.id}
          plan={plan}
          mapping={mapping}
          onChange={destination =>
            onOverride([{ sourceCategory: category, fieldId: mapping.field.id, destination }])
          }
        />
      ))}
    </Group>
  );
}
