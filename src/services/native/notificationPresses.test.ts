jest.mock('react-native', () => ({ Platform: { OS: 'android' } }));
jest.mock('@notifee/react-native', () => ({
  EventType: { PRESS: 1, DELIVERED: 3 },
  getInitialNotification: jest.fn(async () => null),
  onBackgroundEvent: jest.fn(),
  onForegroundEvent: jest.fn(),
}));

let notifee;
let presses;
let listener;

beforeEach(() => {
  jest.resetModules();
  notifee = jest.requireMock('@notifee/react-native');
  presses = jest.requireActual('./notificationPresses');
  presses.registerNotificationHandlers();
  listener = jest.fn();
});

function buildNotification() {
  return { id: 'alert-1', data: presses.buildPressData('item-1') };
}

function emitEvent(registerHandler, notification, type = notifee.EventType.PRESS) {
  const [handleEvent] = registerHandler.mock.lastCall;
  return handleEvent({ type, detail: { notification } });
}

it.each(['onForegroundEvent', 'onBackgroundEvent'])('reports a press from %s', async source => {
  presses.addPressListener(listener);

  await emitEvent(notifee[source], buildNotification());

  expect(listener.mock.calls).toEqual([['item-1']]);
});

it('queues a press until a listener is added', async () => {
  await emitEvent(notifee.onForegroundEvent, buildNotification());

  presses.addPressListener(listener);

  expect(listener.mock.calls).toEqual([['item-1']]);
});

it('reports the initial notification', async () => {
  notifee.getInitialNotification.mockResolvedValue({ notification: buildNotification() });

  expect(await new Promise(resolve => presses.addPressListener(resolve))).toBe('item-1');
});

it('reports a press once if it is both an event and the initial notification', async () => {
  const notification = buildNotification();
  const initialNotification = Promise.resolve({ notification });
  notifee.getInitialNotification.mockReturnValue(initialNotification);
  presses.addPressListener(listener);
  await initialNotification;

  await emitEvent(notifee.onBackgroundEvent, notification);

  expect(listener).toHaveBeenCalledTimes(1);
});

it('reports a press on a later notification with the same id', async () => {
  presses.addPressListener(listener);

  await emitEvent(notifee.onForegroundEvent, buildNotification());
  await emitEvent(notifee.onForegroundEvent, buildNotification());

  expect(listener).toHaveBeenCalledTimes(2);
});

it('ignores a delivery event', async () => {
  presses.addPressListener(listener);

  await emitEvent(notifee.onForegroundEvent, buildNotification(), notifee.EventType.DELIVERED);

  expect(listener).not.toHaveBeenCalled();
});

it('ignores a notification without data', async () => {
  presses.addPressListener(listener);

  await emitEvent(notifee.onForegroundEvent, { id: 'alert-1' });

  expect(listener).not.toHaveBeenCalled();
});

it('stops reporting to a removed listener', async () => {
  const removeListener = presses.addPressListener(listener);
  removeListener();

  await emitEvent(notifee.onForegroundEvent, buildNotification());

  expect(listener).not.toHaveBeenCalled();
});
