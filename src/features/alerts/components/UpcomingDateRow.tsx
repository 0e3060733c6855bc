import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';

import { useDueBadgeContent } from '../../../components/items/DueBadge';
import { ItemCover } from '../../../components/items/ItemCover';
import { Cell } from '../../../components/lists/Cell';
import { Badge } from '../../../components/primitives/Badge';
import { IconButton } from '../../../components/primitives/IconButton';
import { Text } from '../../../components/primitives/Text';
import type { UpcomingDate } from '../../../domain/upcoming';
import { useFormatters } from '../../../i18n/useFormatters';
import { useCategories } from '../../../store/useCategories';
import { useToday } from '../../../store/useToday';
import { spacing } from '../../../theme/tokens';

interface UpcomingDateRowProps {
  date: UpcomingDate;
  onMenuPress: (date: UpcomingDate) => void;
}

export function UpcomingDateRow({ date, onMenuPress }: UpcomingDateRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const category = useCategories().find(({ id }) => id === date.categoryId);
  const dayText = useFormatters().formatShortDay(date.value.day, useToday());
  const badge = useDueBadgeContent(date.value.day);

  return (
    <Cell
      label={[date.itemTitle, date.fieldLabel, dayText, badge?.label].filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('ItemDetail', { itemId: date.itemId })}
      leading={<ItemCover photoId={date.coverPhotoId} category={category} />}
      control={
        <IconButton
          icon="dots-horizontal"
          label={t('alerts.actionsFor', { title: date.itemTitle })}
          onPress={() => onMenuPress(date)}
        />
      }
    >
      <Text weight="semiBold" numberOfLines={2}>
        {date.itemTitle}
      </Text>
      <Text variant="caption" tone="secondary" numberOfLines={1}>
        {date.fieldLabel}
      </Text>
      <DayLine>
        <Text variant="secondary">{dayText}</Text>
        {badge && <Badge {...badge} />}
      </DayLine>
    </Cell>
  );
}

const DayLine = styled.View`
  flex-flow: row wrap;
  align-items: center;
  column-gap: ${spacing.sm}px;
`;
