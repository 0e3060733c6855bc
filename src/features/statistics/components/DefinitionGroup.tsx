import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { FIELD_TYPE_ICONS } from '../../../components/fields/fieldTypeIcons';
import { Group } from '../../../components/lists/Group';
import { SelectRow } from '../../../components/lists/SelectRow';
import { toCategoryOption } from '../../../components/screens/categoryOption';
import type { Option } from '../../../components/screens/OptionList';
import { getCategoryById } from '../../../domain/category';
import { getRequired, indexById } from '../../../domain/collections';
import {
  type Aggregation,
  AGGREGATIONS,
  type Grouping,
  GROUPINGS,
} from '../../../domain/customStatistic';
import type { Field } from '../../../domain/field';
import {
  canAggregate,
  changeCategory,
  changeField,
  resolveDefinition,
  type StatisticDefinition,
  type StatisticProblem,
} from '../../../domain/statistics/definition';
import { isNumericField } from '../../../domain/statistics/measure';
import { useCategories } from '../../../store/useCategories';

interface DefinitionGroupProps {
  definition: StatisticDefinition;
  onChange: (definition: StatisticDefinition) => void;
}

export function DefinitionGroup({ definition, onChange }: DefinitionGroupProps) {
  const { t } = useTranslation();
  const categories = useCategories();
  const fields = categories.find(({ id }) => id === definition.categoryId)?.fields ?? [];
  const fieldsById = indexById(fields);
  const { problem } = resolveDefinition(definition, categories);

  function getError(rowProblem: StatisticProblem): string | undefined {
    return problem === rowProblem ? t(`statistics.problems.${problem}`) : undefined;
  }

  return (
    <Group>
      <SelectRow
        title={t('statistics.builder.category')}
        options={categories.map(toCategoryOption)}
        value={definition.categoryId}
        error={getError('categoryDeleted')}
        onChange={categoryId =>
          onChange(changeCategory(definition, getCategoryById(categories, categoryId)))
        }
      />
      <SelectRow
        title={t('statistics.builder.field')}
        options={listFieldOptions(t, fields)}
        value={definition.fieldId}
        error={getError('fieldDeleted')}
        isDisabled={fields.length === 0}
        onChange={fieldId => onChange(changeField(definition, getRequired(fieldsById, fieldId)))}
      />
      <SelectRow
        title={t('statistics.builder.aggregation')}
        options={listAggregationOptions(t, fieldsById.get(definition.fieldId))}
        value={definition.aggregation}
        error={getError('fieldRetyped')}
        onChange={aggregation => onChange({ ...definition, aggregation })}
      />
      <SelectRow
        title={t('statistics.builder.grouping')}
        options={listGroupingOptions(t, fields)}
        value={definition.grouping}
        onChange={grouping => onChange({ ...definition, grouping })}
      />
    </Group>
  );
}

function listFieldOptions(t: TFunction, fields: Field[]): Option<string>[] {
  const countOnlyFields = fields.filter(
    field => !isNumericField(field) && canAggregate(field, 'count'),
  );
  return [...fields.filter(isNumericField), ...countOnlyFields].map(field => ({
    value: field.id,
    label: field.label,
    icon: FIELD_TYPE_ICONS[field.type],
    section: t(
      isNumericField(field)
        ? 'statistics.builder.numericFields'
        : 'statistics.builder.countOnlyFields',
    ),
  }));
}

function listAggregationOptions(t: TFunction, field: Field | undefined): Option<Aggregation>[] {
  return AGGREGATIONS.map(aggregation => {
    const isDisabled = field !== undefined && !canAggregate(field, aggregation);
    return {
      value: aggregation,
      label: t(`statistics.aggregations.${aggregation}`),
      subtitle: isDisabled ? t('statistics.builder.needsNumbers') : undefined,
      isDisabled,
    };
  });
}

function listGroupingOptions(t: TFunction, fields: Field[]): Option<Grouping>[] {
  const hasTagsField = fields.some(field => field.type === 'tags');
  return GROUPINGS.map(grouping => {
    const isDisabled = grouping === 'tag' && !hasTagsField;
    return {
      value: grouping,
      label: t(`statistics.groupings.${grouping}`),
      subtitle: isDisabled ? t('statistics.builder.needsTags') : undefined,
      isDisabled,
    };
  });
}
