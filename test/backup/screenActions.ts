import { createTestContext } from '../createTestContext';
import type { TestServicesOptions } from '../fakes/createTestServices';
import { renderApp } from '../renderApp';
import { openTab, pressButton, pressDialogButton, typeText } from '../userActions';

export async function openBackupScreen(): Promise<void> {
  await openTab('Settings');
  await pressButton('Backup & restore');
}

/** Launches a fresh install, and picks a file from its empty Home. */
export async function pickOnNewInstall(content: Uint8Array, options?: TestServicesOptions) {
  const app = await renderApp(await createTestContext(options));
  app.services.documentPicker.queueDocument({ name: 'backup.ist', content });
  await pressButton('Restore a backup');
  await pressButton('Choose file');
  return app;
}

export async function enterPassword(password: string): Promise<void> {
  await typeText('Password', password);
  await pressDialogButton('Unlock');
}
