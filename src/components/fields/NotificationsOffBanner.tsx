import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';

import { useNotificationPermission } from '../../store/useNotificationPermission';
import { spacing } from '../../theme/tokens';
import { Banner } from '../primitives/Banner';

/** Belongs in the footer of an alert date's row. */
export function NotificationsOffBanner() {
  const { t } = useTranslation();
  const { openSettings } = useNotificationPermission();
  return (
    <Container>
      <Banner
        tone="warning"
        icon="bell-off"
        title={t('fields.alert.deniedTitle')}
        message={t('fields.alert.deniedMessage')}
        action={{ label: t('fields.alert.openSettings'), onPress: openSettings }}
      />
    </Container>
  );
}

// Cancels the page margins of Banner, which the row already supplies.
const Container = styled.View`
  margin: ${spacing.sm}px -${spacing.lg}px -${spacing.sm}px;
`;
