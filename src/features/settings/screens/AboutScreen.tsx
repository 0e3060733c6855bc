import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';

import appIcon from '../../../../assets/icon.png';
import { version } from '../../../../package.json';
import { Group } from '../../../components/lists/Group';
import { Row } from '../../../components/lists/Row';
import { Text } from '../../../components/primitives/Text';
import { Header } from '../../../components/screens/Header';
import { ScrollScreen } from '../../../components/screens/Screen';
import { EmptyState } from '../../../components/states/EmptyState';

export function AboutScreen() {
  const { t } = useTranslation();
  return (
    <ScrollScreen>
      <Header title={t('settings.about.title')} />
      <EmptyState
        illustration={<AppIcon source={appIcon} aria-hidden />}
        title={t('navigation.appName')}
        message={t('settings.about.version', { version })}
      />
      <Group header={t('settings.about.privacy')} isPadded>
        <Text>{t('settings.about.privacyStatement')}</Text>
      </Group>
      <Group header={t('settings.about.licenses')}>
        <Row title="Pretendard JP" subtitle={t('settings.about.fontLicense')} />
        <Row title="Material Design Icons" subtitle={t('settings.about.iconLicense')} />
        <Row title="Unicode CLDR" subtitle={t('settings.about.currencyLicense')} />
      </Group>
    </ScrollScreen>
  );
}

const AppIcon = styled.Image`
  width: 88px;
  height: 88px;
  border-radius: 20px;
`;
