import { screen } from '@testing-library/react-native';

import { injectFault } from './faultInjection';
import { renderApp } from './renderApp';
import { advanceTimers } from './timers';

describe('renderApp', () => {
  it('logs no error in the first five minutes of a fresh install', async () => {
    const { services } = await renderApp();

    await advanceTimers(5 * 60_000);

    expect(services.logger.errors).toEqual([]);
  });

  it('runs startup again on relaunch', async () => {
    const { services, relaunch } = await renderApp();
    await injectFault(services, { pattern: /user_version/ });

    await relaunch();

    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });
});
