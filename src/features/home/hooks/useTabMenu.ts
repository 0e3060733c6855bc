import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useActionMenu } from '../../../components/overlays/useActionMenu';
import type { SavedTab } from '../../../domain/savedTab';
import { useServices } from '../../../services/ServicesContext';
import { useDeleteTab } from '../../tabs/hooks/useDeleteTab';

/** Returns the handler for a long press on a saved tab. */
export function useTabMenu(): (tab: SavedTab) => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { haptics } = useServices();
  const showActionMenu = useActionMenu();
  const deleteTab = useDeleteTab();

  return tab => {
    haptics.playLightImpact();
    showActionMenu(
      [
        {
          icon: 'pencil-outline',
          label: t('tabs.editTab'),
          onPress: () => navigation.navigate('TabBuilder', { tabId: tab.id }),
        },
        {
          icon: 'tab',
          label: t('tabs.manage.title'),
          onPress: () => navigation.navigate('ManageTabs'),
        },
        {
          icon: 'trash-can-outline',
          label: t('tabs.deleteTab'),
          isDestructive: true,
          onPress: () => deleteTab(tab),
        },
      ],
      tab.name,
    );
  };
}
