import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';

import { Icon } from '../../../components/primitives/Icon';
import { Text } from '../../../components/primitives/Text';
import { Touchable } from '../../../components/primitives/Touchable';
import type { Field } from '../../../domain/field';
import type { ItemDetail } from '../../../domain/item';
import { useFormatters } from '../../../i18n/useFormatters';
import { sizes, spacing } from '../../../theme/tokens';

interface CurrentValueLinkProps {
  item: ItemDetail;
  field: Field;
  /** The entry that supplies the current value of `field`. */
  entryId: string;
}

export function CurrentValueLink({ item, field, entryId }: CurrentValueLinkProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatValue } = useFormatters();
  const label = t('items.editor.latestEntry', {
    value: formatValue(field, item.currentValues[field.id]),
  });

  return (
    <Container
      role="link"
      label={label}
      onPress={() => navigation.navigate('EntryEditor', { itemId: item.id, entryId })}
    >
      <Icon name="history" size={16} tone="accent" />
      <Label variant="secondary" tone="accent" numberOfLines={1}>
        {label}
      </Label>
      <Icon name="chevron-right" size={16} tone="accent" />
    </Container>
  );
}

// The touch target extends into the padding of the row.
const Container = styled(Touchable)`
  min-height: ${sizes.touchTarget}px;
  flex-direction: row;
  align-items: center;
  gap: ${spacing.xs}px;
  margin: -${spacing.sm}px 0;
`;

const Label = styled(Text)`
  flex-shrink: 1;
`;
