import { expect, openApp, test } from '../support';

test('tells a second tab that the data is in use', async ({ page, context }) => {
  await openApp(page, { dataset: 'empty' });

  const secondPage = await context.newPage();
  await secondPage.goto('/');

  await expect(secondPage.getByText('Keepist is open in another tab')).toBeVisible();
});
