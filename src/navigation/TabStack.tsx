import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useTheme } from 'styled-components/native';

import { getTabRootHeaderOptions } from './headerOptions';
import type { RegisteredScreen } from './listScreens';
import { renderScreenLayout } from './renderScreenLayout';
import type { TabRootName, TabRootParamList } from './types';

const Stack = createNativeStackNavigator<TabRootParamList>();

/** A stack of one screen, which gives a bottom tab its native header. */
export function TabStack({ name, component }: RegisteredScreen<TabRootName>) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();

  return (
    <Stack.Navigator screenLayout={renderScreenLayout}>
      <Stack.Screen
        name={name}
        component={component}
        options={getTabRootHeaderOptions(name, t, {
          backgroundColor: colors.background,
          fontScale,
        })}
      />
    </Stack.Navigator>
  );
}
