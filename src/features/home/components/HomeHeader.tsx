import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { type MenuAction, useActionMenu } from '../../../components/overlays/useActionMenu';
import { Header } from '../../../components/screens/Header';
import { useOpenTabRoot } from '../../../navigation/useOpenTabRoot';

interface HomeHeaderProps {
  canSelect: boolean;
  onSelect: () => void;
}

export function HomeHeader({ canSelect, onSelect }: HomeHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openTabRoot = useOpenTabRoot();
  const showActionMenu = useActionMenu();

  const menuActions: MenuAction[] = [
    {
      icon: 'check-circle-outline',
      label: t('common.select'),
      isDisabled: !canSelect,
      onPress: onSelect,
    },
    {
      icon: 'tab',
      label: t('tabs.manage.title'),
      onPress: () => navigation.navigate('ManageTabs'),
    },
    {
      icon: 'image-multiple-outline',
      label: t('home.gallery'),
      onPress: () => navigation.navigate('Gallery'),
    },
    {
      icon: 'cog-outline',
      label: t('navigation.tabs.Settings'),
      onPress: () => openTabRoot('Settings'),
    },
  ];

  return (
    <Header
      title={t('navigation.appName')}
      right={[
        {
          icon: 'bell-outline',
          label: t('home.upcoming'),
          onPress: () => navigation.navigate('Upcoming'),
        },
        {
          icon: 'dots-horizontal-circle-outline',
          label: t('common.more'),
          onPress: () => showActionMenu(menuActions),
        },
      ]}
    />
  );
}
