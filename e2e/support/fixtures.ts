import { expect, test as baseTest } from '@playwright/test';

import { createDevice, type Device } from './device';

/** react-native-web prints these for code that is correct on a phone. */
const WEB_ONLY_WARNINGS = [
  /props\.pointerEvents is deprecated/,
  /"(text)?shadow\*" style props are deprecated/i,
  /`useNativeDriver` is not supported/,
  /TouchableWithoutFeedback is deprecated/,
  /BackHandler is not supported on web/,
];

export interface AppFixtures {
  /** Lets the spec pass although the app logs an error or a warning that matches `pattern`. */
  allowConsoleMessage(pattern: RegExp): void;
  device: Device;
}

export const test = baseTest.extend<AppFixtures>({
  context: async ({ context }, provide) => {
    // Without its sockets, a dev server cannot reload the page when a source file changes.
    await context.routeWebSocket(/\/(hot|message)\b/, () => undefined);
    await provide(context);
  },

  allowConsoleMessage: [
    async ({ context }, provide) => {
      const allowedPatterns = [...WEB_ONLY_WARNINGS];
      const messages = new Set<string>();
      context.on('weberror', event => messages.add(event.error().stack || String(event.error())));
      context.on('console', message => {
        if (message.type() === 'error' || message.type() === 'warning') {
          messages.add(message.text());
        }
      });

      await provide(pattern => allowedPatterns.push(pattern));

      const unexpectedMessages = [...messages].filter(
        message => !allowedPatterns.some(pattern => pattern.test(message)),
      );
      expect(unexpectedMessages, 'console errors, warnings and uncaught errors').toEqual([]);
    },
    { auto: true },
  ],

  device: ({ page, allowConsoleMessage }, provide) =>
    provide(createDevice(page, allowConsoleMessage)),
});
