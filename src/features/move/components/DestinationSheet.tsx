import { useTranslation } from 'react-i18next';
import { useTheme } from 'styled-components/native';

import { FIELD_TYPE_ICONS } from '../../../components/fields/fieldTypeIcons';
import type { Option } from '../../../components/screens/OptionList';
import { OptionSheet } from '../../../components/screens/OptionSheet';
import type { Field } from '../../../domain/field';
import { listFieldConflicts } from '../../../domain/move/fieldConflict';
import {
  DROP_FIELD,
  type FieldDestination,
  listCandidateFields,
  NEW_FIELD,
} from '../../../domain/move/fieldOverrides';
import type { SourceField } from '../../../domain/move/moveInventory';
import type { MoveTarget } from '../../../domain/move/moveTarget';
import { describeCandidate, describeConflict, describeContent } from '../describeMove';

interface DestinationSheetProps {
  source: SourceField;
  target: MoveTarget;
  value: FieldDestination;
  onSelect: (destination: FieldDestination) => void;
  onClose: () => void;
}

export function DestinationSheet({ source, target, ...sheetProps }: DestinationSheetProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { name } = target.category;
  const section = t('move.destination.section', { name });

  function toFieldOption(field: Field): Option<FieldDestination> {
    const conflicts = listFieldConflicts(source, field, target);
    return {
      value: field.id,
      label: field.label,
      detail: describeCandidate(t, field),
      subtitle: conflicts
        .map(conflict => describeConflict(t, conflict, source.field, field))
        .join('\n'),
      icon: conflicts.length > 0 ? 'alert' : FIELD_TYPE_ICONS[field.type],
      iconColor: conflicts.length > 0 ? colors.warning : undefined,
      isDisabled: conflicts.includes('choiceLimit'),
      section,
    };
  }

  const options: Option<FieldDestination>[] = [
    ...listCandidateFields(source.field, target.category).map(toFieldOption),
    {
      value: NEW_FIELD,
      label: t('move.destination.newField'),
      icon: 'plus',
      iconColor: colors.accent,
      section,
    },
    {
      value: DROP_FIELD,
      label: t('move.destination.drop'),
      subtitle: t('move.destination.dropHint', { content: describeContent(t, source) }),
      icon: 'trash-can-outline',
      iconColor: colors.danger,
    },
  ];
  return (
    <OptionSheet {...sheetProps} title={source.field.label} options={options} selectsBeforeClose />
  );
}
