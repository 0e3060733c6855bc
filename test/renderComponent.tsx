import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { AppProviders } from '../src/features/startup/components/AppProviders';
import { renderScreenLayout } from '../src/navigation/renderScreenLayout';
import { createTestContext, type TestContext } from './createTestContext';
import { renderRoot } from './renderRoot';

const Stack = createNativeStackNavigator();

/** Renders `element` as the only screen of a stack, under every provider of the app. */
export async function renderComponent(element: ReactElement, context?: TestContext) {
  const testContext = context ?? (await createTestContext());
  await renderRoot(testContext.services, services => (
    <AppProviders services={services}>
      <NavigationContainer>
        <Stack.Navigator screenLayout={renderScreenLayout}>
          <Stack.Screen name="Component">{() => element}</Stack.Screen>
        </Stack.Navigator>
      </NavigationContainer>
    </AppProviders>
  ));
  return testContext;
}
