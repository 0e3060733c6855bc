import { useTranslation } from 'react-i18next';

import { LabeledRow } from '../../../components/lists/LabeledRow';
import { IconButton } from '../../../components/primitives/IconButton';
import { Text } from '../../../components/primitives/Text';
import type { Condition } from '../../../domain/condition';
import { isConditionBroken } from '../../../domain/tabReferences';
import { useFormatters } from '../../../i18n/useFormatters';
import { useCategories } from '../../../store/useCategories';
import { describeCondition } from '../describeCondition';

interface ConditionRowProps {
  condition: Condition;
  onPress: () => void;
  onRemove: () => void;
}

export function ConditionRow({ condition, onPress, onRemove }: ConditionRowProps) {
  const { t } = useTranslation();
  const categories = useCategories();
  const { subject, segments, text } = describeCondition(t, useFormatters(), condition, categories);
  const hasCategory = categories.some(({ id }) => id === condition.categoryId);
  const error = isConditionBroken(condition, categories)
    ? t(hasCategory ? 'tabs.broken.fieldError' : 'tabs.broken.categoryError')
    : undefined;

  return (
    <LabeledRow
      label={subject}
      accessibilityLabel={text}
      accessibilityHint={error}
      error={error}
      control={
        <IconButton
          icon="minus-circle-outline"
          tone="secondary"
          size={22}
          label={t('tabs.builder.removeCondition', { condition: text })}
          onPress={onRemove}
        />
      }
      onPress={onPress}
    >
      <Text numberOfLines={4}>
        {segments.map((segment, index) =>
          segment.isValue ? (
            <Text key={index} tone={error ? 'primary' : 'accent'} weight="semiBold">
              {segment.text}
            </Text>
          ) : (
            segment.text
          ),
        )}
      </Text>
    </LabeledRow>
  );
}
