import { useTranslation } from 'react-i18next';

import { Group } from '../../../components/lists/Group';
import { Row } from '../../../components/lists/Row';
import { Banner } from '../../../components/primitives/Banner';
import { Header } from '../../../components/screens/Header';
import { ScrollScreen } from '../../../components/screens/Screen';
import type { ScreenProps } from '../../../navigation/types';
import { tileColors } from '../../../theme/tokens';
import { BackupStatus } from '../components/BackupStatus';

export function BackupScreen({ navigation }: ScreenProps<'Backup'>) {
  const { t } = useTranslation();

  return (
    <ScrollScreen>
      <Header title={t('backup.title')} />
      <BackupStatus />
      <Group footer={t('backup.menu.contents')}>
        <Row
          icon="export-variant"
          iconColor={tileColors.indigo}
          title={t('backup.menu.export')}
          subtitle={t('backup.menu.exportHint')}
          hasChevron
          onPress={() => navigation.navigate('BackupExport')}
        />
        <Row
          icon="backup-restore"
          iconColor={tileColors.teal}
          title={t('backup.menu.restore')}
          subtitle={t('backup.menu.restoreHint')}
          hasChevron
          onPress={() => navigation.navigate('BackupRestore')}
        />
      </Group>
      <Banner
        tone="neutral"
        icon="cloud-off-outline"
        title={t('backup.menu.cloudTitle')}
        message={t('backup.menu.cloudMessage')}
      />
    </ScrollScreen>
  );
}
