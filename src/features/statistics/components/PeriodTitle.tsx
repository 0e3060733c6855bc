import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { styled } from 'styled-components/native';

import { formatPeriod } from '../../../components/charts/seriesLabels';
import { estimateTextWidth } from '../../../components/charts/textWidth';
import { Icon } from '../../../components/primitives/Icon';
import { Text } from '../../../components/primitives/Text';
import { Touchable } from '../../../components/primitives/Touchable';
import { containsDay } from '../../../domain/statistics/dayRange';
import type { Period } from '../../../domain/statistics/period';
import { useFormatters } from '../../../i18n/useFormatters';
import { useToday } from '../../../store/useToday';
import { sizes, spacing, type TextVariant, typography } from '../../../theme/tokens';

/** The width of the previous and next buttons, the page margins and the title's icon. */
const CONTROLS_WIDTH = 128;
const PREFERRED_VARIANTS = ['header', 'secondary'] as const;

/** A press changes a custom range, and returns from any other period to the current one. */
export function PeriodTitle({ period, onPress }: { period: Period; onPress: () => void }) {
  const { t } = useTranslation();
  const text = formatPeriod(period, useFormatters());
  const variant = useFittingVariant(text);
  const isCurrent = containsDay(period, useToday());
  const isCustom = period.unit === 'custom';
  const labelKey = isCustom ? 'statistics.period.change' : 'statistics.period.goToToday';
  const title = (
    <Title variant={variant} weight="semiBold" align="center" aria-live="polite">
      {text}
    </Title>
  );

  if (isCurrent && !isCustom) return title;
  return (
    <TitleButton label={t(labelKey, { period: text })} onPress={onPress}>
      {title}
      <Icon name={isCustom ? 'chevron-down' : 'calendar-today-outline'} size={18} tone="accent" />
    </TitleButton>
  );
}

/** A long range shrinks, because Korean and Japanese would wrap in the middle of a date. */
function useFittingVariant(text: string): TextVariant {
  const maxWidth = useWindowDimensions().width - CONTROLS_WIDTH;
  const fittingVariant = PREFERRED_VARIANTS.find(
    variant => estimateTextWidth(text, typography[variant].fontSize) <= maxWidth,
  );
  return fittingVariant ?? 'caption';
}

const TitleButton = styled(Touchable)`
  min-height: ${sizes.touchTarget}px;
  flex-shrink: 1;
  flex-direction: row;
  align-items: center;
  gap: ${spacing.xs}px;
`;

const Title = styled(Text)`
  flex-shrink: 1;
`;
