import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { BackButton, CancelButton } from './DismissButtons';
import { STANDARD_HEADER_OPTIONS } from './headerOptions';
import { listScreens } from './listScreens';
import { MainTabs } from './MainTabs';
import { renderScreenLayout } from './renderScreenLayout';
import type {
  FeatureRoutes,
  ModalParamList,
  PushedParamList,
  RootStackParamList,
  StackRouteName,
} from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

const PUSHED_ROUTE_NAMES: (keyof PushedParamList)[] = [
  'ItemDetail',
  'ItemEntries',
  'ItemChanges',
  'CategoryItems',
  'Upcoming',
  'Gallery',
  'ManageTabs',
  'Backup',
  'Csv',
  'About',
];

const MODAL_ROUTE_NAMES: (keyof ModalParamList)[] = [
  'ItemEditor',
  'CategoryEditor',
  'EntryEditor',
  'TabBuilder',
  'MoveItems',
  'StatisticBuilder',
  'BackupExport',
  'BackupRestore',
  'CsvImport',
  'CsvExport',
];

// From iOS 26 a swipe anywhere goes back, which would interrupt a drag across a chart.
const EDGE_SWIPE_ROUTE_NAMES: (keyof RootStackParamList)[] = ['ItemDetail', 'ItemEntries'];

export function RootStack({ routes }: { routes: FeatureRoutes }) {
  const renderScreens = (names: StackRouteName[]) =>
    listScreens(routes, names).map(screen => <Stack.Screen key={screen.name} {...screen} />);

  return (
    <Stack.Navigator
      screenLayout={renderScreenLayout}
      screenOptions={{ ...STANDARD_HEADER_OPTIONS, title: '' }}
    >
      <Stack.Screen name="Main" options={{ headerShown: false }}>
        {() => <MainTabs routes={routes} />}
      </Stack.Screen>
      {/* With presentation: 'card', iOS would push a screen behind an open modal. */}
      <Stack.Group
        screenOptions={({ route }) => ({
          headerLeft: () => <BackButton />,
          fullScreenGestureEnabled: EDGE_SWIPE_ROUTE_NAMES.includes(route.name) ? false : undefined,
        })}
      >
        {renderScreens(PUSHED_ROUTE_NAMES)}
      </Stack.Group>
      <Stack.Group screenOptions={{ presentation: 'modal', headerLeft: () => <CancelButton /> }}>
        {renderScreens(MODAL_ROUTE_NAMES)}
      </Stack.Group>
    </Stack.Navigator>
  );
}
