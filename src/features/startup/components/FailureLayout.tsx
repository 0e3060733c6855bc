import { useTranslation } from 'react-i18next';
import { ScrollView, type ViewStyle } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { styled } from 'styled-components/native';

import { KitProvider } from '../../../components/KitProvider';
import { Button } from '../../../components/primitives/Button';
import type { IconName } from '../../../components/primitives/Icon';
import { EmptyState } from '../../../components/states/EmptyState';
import { useHideSplashScreen } from '../hooks/useHideSplashScreen';

const CONTENT_STYLE: ViewStyle = { flexGrow: 1, justifyContent: 'center', paddingBottom: 80 };

interface FailureLayoutProps {
  icon: IconName;
  title: string;
  message: string;
  isRetrying?: boolean;
  onRetry: () => void;
}

/** Fills the window in place of the whole app, including the app's KitProvider. */
export function FailureLayout({ icon, title, message, isRetrying, onRetry }: FailureLayoutProps) {
  const { t } = useTranslation();
  useHideSplashScreen();

  return (
    <KitProvider>
      <Container>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={CONTENT_STYLE}>
          <EmptyState icon={icon} title={title} message={message} />
          <RetryButton label={t('common.retry')} isBusy={isRetrying} onPress={onRetry} />
        </ScrollView>
      </Container>
    </KitProvider>
  );
}

const Container = styled(SafeAreaView)`
  flex: 1;
  background-color: ${({ theme }) => theme.colors.background};
`;

const RetryButton = styled(Button)`
  min-width: 220px;
  align-self: center;
`;
