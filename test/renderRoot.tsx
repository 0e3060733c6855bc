import { renderAsync } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Services } from '../src/services';
import type { TestServices } from './fakes/createTestServices';
import { FakeActionSheetIOS } from './fakes/FakeActionSheetIOS';
import { FakeDateTimePicker } from './fakes/FakeDateTimePicker';
import { FakeDialog } from './fakes/FakeDialog';
import { flushUpdates, installFakeTimers } from './timers';

/** Renders a root element under fake timers, with the fake components added to its services. */
export async function renderRoot(
  services: TestServices,
  createRootElement: (services: Services) => ReactElement,
): Promise<void> {
  installFakeTimers(services.clock.now());
  await renderAsync(
    <View>
      {createRootElement({ ...services, DateTimePicker: FakeDateTimePicker, Dialog: FakeDialog })}
      <FakeActionSheetIOS />
    </View>,
  );
  await flushUpdates();
}
