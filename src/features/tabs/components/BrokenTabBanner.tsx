import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/primitives/Banner';
import type { SavedTab } from '../../../domain/savedTab';
import { isTabBroken } from '../../../domain/tabReferences';
import { useCategories } from '../../../store/useCategories';

/** Renders nothing unless `tab` has lost a field or a category. */
export function BrokenTabBanner({ tab }: { tab: SavedTab }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const categories = useCategories();

  if (!isTabBroken(tab, categories)) return null;
  return (
    <Banner
      tone="warning"
      title={t('tabs.broken.title')}
      message={t('tabs.broken.message')}
      action={{
        label: t('tabs.editTab'),
        onPress: () => navigation.navigate('TabBuilder', { tabId: tab.id }),
      }}
    />
  );
}
