import { useTranslation } from 'react-i18next';

import { Group } from '../../../components/lists/Group';
import { Row } from '../../../components/lists/Row';
import { Banner } from '../../../components/primitives/Banner';
import { Header } from '../../../components/screens/Header';
import { ScrollScreen } from '../../../components/screens/Screen';
import { EmptyState } from '../../../components/states/EmptyState';
import { MAX_CSV_MEGABYTE_COUNT, MAX_CSV_ROW_COUNT } from '../../../domain/csv/limits';
import type { ScreenProps } from '../../../navigation/types';
import { tileColors } from '../../../theme/tokens';

const LIMITS = { megabyteCount: MAX_CSV_MEGABYTE_COUNT, rowCount: MAX_CSV_ROW_COUNT };

export function CsvScreen({ navigation }: ScreenProps<'Csv'>) {
  const { t } = useTranslation();

  return (
    <ScrollScreen>
      <Header title={t('settings.csv')} />
      <EmptyState
        icon="table"
        iconColor={tileColors.teal}
        title={t('csv.menu.title')}
        message={t('csv.menu.message')}
      />
      <Group footer={t('csv.menu.limits', LIMITS)}>
        <Row
          icon="tray-arrow-down"
          iconColor={tileColors.teal}
          title={t('csv.menu.import')}
          subtitle={t('csv.menu.importHint')}
          hasChevron
          onPress={() => navigation.navigate('CsvImport')}
        />
        <Row
          icon="export-variant"
          iconColor={tileColors.indigo}
          title={t('csv.menu.export')}
          subtitle={t('csv.menu.exportHint')}
          hasChevron
          onPress={() => navigation.navigate('CsvExport')}
        />
      </Group>
      <Banner
        tone="neutral"
        icon="image-off-outline"
        title={t('csv.menu.backupTitle')}
        message={t('csv.menu.backupMessage')}
        action={{ label: t('backup.title'), onPress: () => navigation.navigate('Backup') }}
      />
    </ScrollScreen>
  );
}
