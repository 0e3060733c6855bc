import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { styled, useTheme } from 'styled-components/native';

import { spacing } from '../../theme/tokens';
import { type Action, Button } from '../primitives/Button';
import type { IconName } from '../primitives/Icon';
import { IconTile } from '../primitives/IconTile';
import { Text } from '../primitives/Text';
import { TextButton } from '../primitives/TextButton';

const TILE_SIZE = 80;

interface EmptyStateProps {
  icon?: IconName;
  iconColor?: string;
  /** Drawn instead of `icon`. */
  illustration?: ReactNode;
  title: string;
  message?: string;
  action?: Action;
  secondaryAction?: Action;
}

/** Place it in a scroll view or a list, so that it stays reachable with large text. */
export function EmptyState({
  icon,
  iconColor,
  illustration,
  title,
  message,
  action,
  secondaryAction,
}: EmptyStateProps) {
  const { colors } = useTheme();
  return (
    <Container>
      {illustration ??
        (icon && <IconTile icon={icon} color={iconColor ?? colors.accent} size={TILE_SIZE} />)}
      <Description>
        <Text role="heading" variant="section" align="center">
          {title}
        </Text>
        {message ? (
          <Text tone="secondary" align="center">
            {message}
          </Text>
        ) : null}
      </Description>
      {(action ?? secondaryAction) && (
        <Actions>
          {action && <Button {...action} />}
          {secondaryAction && <TextButton {...secondaryAction} />}
        </Actions>
      )}
    </Container>
  );
}

export function NoResultsState({ action }: Pick<EmptyStateProps, 'action'>) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="magnify"
      title={t('common.noResultsTitle')}
      message={t('common.noResultsMessage')}
      action={action}
    />
  );
}

const Container = styled.View`
  align-items: center;
  gap: ${spacing.xl}px;
  padding: 40px ${spacing.xxxl}px ${spacing.xxl}px;
`;

const Description = styled.View`
  max-width: 320px;
  gap: ${spacing.xs}px;
`;

const Actions = styled.View`
  min-width: 220px;
  max-width: 100%;
  gap: ${spacing.xs}px;
`;
