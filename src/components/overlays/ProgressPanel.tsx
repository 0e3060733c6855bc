import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { styled, useTheme } from 'styled-components/native';

import type { Progress } from '../../domain/progress';
import { useFormatters } from '../../i18n/useFormatters';
import { radii, shadows, spacing } from '../../theme/tokens';
import { type Action, Button } from '../primitives/Button';
import { ProgressBar } from '../primitives/ProgressBar';
import { Text } from '../primitives/Text';

interface ProgressPanelProps {
  label: string;
  /** Without it, or with a `totalCount` of 0, the panel shows a spinner. */
  progress?: Progress;
  action?: Action;
}

export function ProgressPanel({ label, progress, action }: ProgressPanelProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatCount } = useFormatters();

  return (
    <Panel style={shadows.panel}>
      <Text variant="header" align="center" aria-live="polite">
        {label}
      </Text>
      <Indicator>
        {progress && progress.totalCount > 0 ? (
          <>
            <ProgressBar label={label} fraction={progress.completedCount / progress.totalCount} />
            <Text variant="caption" tone="secondary" align="center">
              {t('common.progressCount', {
                completed: formatCount(progress.completedCount),
                total: formatCount(progress.totalCount),
              })}
            </Text>
          </>
        ) : (
          <ActivityIndicator
            accessible
            role="progressbar"
            aria-label={label}
            size="large"
            color={colors.accent}
          />
        )}
      </Indicator>
      {action && <Button variant="secondary" {...action} />}
    </Panel>
  );
}

const Panel = styled.View`
  width: 100%;
  max-width: 300px;
  gap: ${spacing.lg}px;
  padding: ${spacing.xxl}px ${spacing.xl}px ${spacing.xl}px;
  border-radius: ${radii.lg}px;
  background-color: ${({ theme }) => theme.colors.surface};
`;

const Indicator = styled.View`
  min-height: 36px;
  justify-content: center;
  gap: ${spacing.sm}px;
`;
