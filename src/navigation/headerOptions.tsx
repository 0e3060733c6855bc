import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { TFunction } from 'i18next';
import { Platform } from 'react-native';

import { Text } from '../components/primitives/Text';
import { limitFontSize } from '../theme/limitFontSize';
import { typography } from '../theme/tokens';
import type { TabRootName } from './types';

const { header, largeTitle } = typography;
const LARGE_TITLE_STYLE = { fontFamily: largeTitle.fontFamily, fontSize: largeTitle.fontSize };

export const STANDARD_HEADER_OPTIONS: NativeStackNavigationOptions = {
  headerShadowVisible: false,
  headerTitleAlign: 'center',
  headerTitleStyle: { fontFamily: header.fontFamily, fontSize: header.fontSize },
};

export function getTabRootHeaderOptions(
  name: TabRootName,
  t: TFunction,
  { backgroundColor, fontScale }: { backgroundColor: string; fontScale: number },
): NativeStackNavigationOptions {
  const title = name === 'Home' ? t('navigation.appName') : t(`navigation.tabs.${name}`);
  const options = { ...STANDARD_HEADER_OPTIONS, title };

  if (Platform.OS !== 'ios') {
    const fontSize = limitFontSize(largeTitle.fontSize, fontScale);
    return {
      ...options,
      headerTitleAlign: 'left',
      headerTitleStyle: { ...LARGE_TITLE_STYLE, fontSize },
    };
  }
  if (name !== 'Home') {
    // This header is transparent by default, so before iOS 26 content shows through it once it has
    // collapsed. From iOS 26 the system fades that content, and a background hides the large title.
    const headerStyle = parseInt(Platform.Version, 10) < 26 ? { backgroundColor } : undefined;
    return {
      ...options,
      headerStyle,
      headerLargeTitleEnabled: true,
      headerLargeTitleStyle: LARGE_TITLE_STYLE,
    };
  }
  // Home's header must not collapse, and iOS centers a fixed title, so the title is a left item.
  return {
    ...options,
    headerTitle: '',
    headerLeftBackgroundVisible: false,
    headerLeft: () => (
      <Text variant="largeTitle" role="heading" allowFontScaling={false}>
        {title}
      </Text>
    ),
  };
}
