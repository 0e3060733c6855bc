import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useTheme } from 'styled-components/native';

import { FIELD_TYPE_ICONS } from '../../../components/fields/fieldTypeIcons';
import { Row, type RowProps } from '../../../components/lists/Row';
import { Badge } from '../../../components/primitives/Badge';
import { DROP_FIELD, type FieldDestination, NEW_FIELD } from '../../../domain/move/fieldOverrides';
import { type FieldMapping, getTargetFields, type MovePlan } from '../../../domain/move/planMove';
import { describeConflict, describeContent, listFieldChangeNotes } from '../describeMove';
import { DestinationSheet } from './DestinationSheet';

interface MappingRowProps {
  plan: MovePlan;
  mapping: FieldMapping;
  onChange: (destination: FieldDestination) => void;
}

interface DestinationContent extends Pick<RowProps, 'value' | 'icon' | 'iconColor'> {
  destination: FieldDestination;
  badge?: { label: string; tone: 'accent' | 'danger' };
  notes: string[];
}

export function MappingRow({ plan, mapping, onChange }: MappingRowProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { destination, badge, notes, ...rowProps } = useDestinationContent(plan, mapping);
  const { label, type } = mapping.field;
  const details = [describeContent(t, mapping), ...notes];

  function handleSelect(newDestination: FieldDestination) {
    if (newDestination !== destination) onChange(newDestination);
  }

  return (
    <>
      <Row
        title={label}
        subtitle={details.join('\n')}
        icon={FIELD_TYPE_ICONS[type]}
        trailing={badge && <Badge {...badge} />}
        accessibilityLabel={[label, badge?.label ?? rowProps.value, ...details].join(', ')}
        hasChevron
        onPress={() => setIsOpen(true)}
        {...rowProps}
      />
      {isOpen && (
        <DestinationSheet
          source={mapping}
          target={plan.storedTarget}
          value={destination}
          onSelect={handleSelect}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

function useDestinationContent(plan: MovePlan, mapping: FieldMapping): DestinationContent {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { field, conflicts } = mapping;
  const { storedField, plannedField } = getTargetFields(plan, mapping);

  if (!plannedField) {
    return {
      destination: DROP_FIELD,
      badge: { label: t('move.badges.drop'), tone: 'danger' },
      notes: [],
    };
  }
  if (!storedField) {
    const { label } = plannedField;
    return {
      destination: NEW_FIELD,
      badge: { label: t('move.badges.newField'), tone: 'accent' },
      notes: label === field.label ? [] : [t('move.notes.renamed', { label })],
    };
  }
  return {
    destination: storedField.id,
    value: t('move.toField', { label: storedField.label }),
    notes: [
      ...listFieldChangeNotes(t, storedField, plannedField),
      ...conflicts.map(conflict => describeConflict(t, conflict, field, storedField)),
    ],
    ...(conflicts.length > 0 && { icon: 'alert', iconColor: colors.warning }),
  };
}
