import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { styled, useTheme } from 'styled-components/native';

import { DelayedFadeIn } from '../primitives/DelayedFadeIn';

/** Set `height` to that of the expected content, so that nothing moves when it arrives. */
export function LoadingState({ height = 160 }: { height?: number }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Container $height={height}>
      <DelayedFadeIn>
        <ActivityIndicator
          accessible
          role="progressbar"
          aria-label={t('common.loading')}
          color={colors.textSecondary}
        />
      </DelayedFadeIn>
    </Container>
  );
}

const Container = styled.View<{ $height: number }>`
  min-height: ${({ $height }) => $height}px;
  flex-grow: 1;
  align-items: center;
  justify-content: center;
`;
