import { registerRootComponent } from 'expo';

import { App } from './src/App';
import { createNativeServices } from './src/services/native';
import { registerNotificationHandlers } from './src/services/native/notificationPresses';

// Android remounts Root when it recreates the activity, and the database can be opened only once.
const services = createNativeServices();

function Root() {
  return <App services={services} />;
}

registerNotificationHandlers();
registerRootComponent(Root);
