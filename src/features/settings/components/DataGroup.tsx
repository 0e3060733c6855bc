import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Group } from '../../../components/lists/Group';
import { Row } from '../../../components/lists/Row';
import { useFormatters } from '../../../i18n/useFormatters';
import { useOpenTabRoot } from '../../../navigation/useOpenTabRoot';
import { useCategories } from '../../../store/useCategories';
import { tileColors } from '../../../theme/tokens';
import { useExportAge } from '../../backup/hooks/useExportAge';
import { useCountPhotosQuery } from '../../gallery/api';

export function DataGroup() {
  const { t } = useTranslation();
  const { formatCount } = useFormatters();
  const navigation = useNavigation();
  const openTabRoot = useOpenTabRoot();
  const categories = useCategories();
  const { data: photoCount } = useCountPhotosQuery();
  const exportAge = useExportAge();

  return (
    <Group>
      <Row
        icon="view-grid"
        iconColor={tileColors.orange}
        title={t('navigation.tabs.Categories')}
        value={formatCount(categories.length)}
        hasChevron
        onPress={() => openTabRoot('Categories')}
      />
      <Row
        icon="image-multiple"
        iconColor={tileColors.purple}
        title={t('home.gallery')}
        value={photoCount === undefined ? undefined : formatCount(photoCount)}
        hasChevron
        onPress={() => navigation.navigate('Gallery')}
      />
      <Row
        icon="shield-lock"
        iconColor={tileColors.green}
        title={t('backup.title')}
        subtitle={exportAge.description}
        hasChevron
        onPress={() => navigation.navigate('Backup')}
      />
      <Row
        icon="table"
        iconColor={tileColors.teal}
        title={t('settings.csv')}
        hasChevron
        onPress={() => navigation.navigate('Csv')}
      />
    </Group>
  );
}
