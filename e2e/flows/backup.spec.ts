import { expect, openApp, pickFiles, pressDialogButton, receiveFile, test } from '../support';

test('an encrypted backup restores the same counts on a wiped app', async ({ page }) => {
  const counts = page.getByLabel(/^(Categories|Items|Photos), \d+$/).filter({ visible: true });
  await openApp(page, { dataset: 'sample' });
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Backup & restore' }).click();
  await page.getByRole('button', { name: 'Export a backup' }).click();
  await page.getByRole('switch', { name: 'Protect with a password' }).click();
  await page.getByLabel('Password', { exact: true }).fill('correct horse');
  await page.getByLabel('Repeat password').fill('correct horse');
  const file = await receiveFile(page.getByRole('button', { name: /^Export \d+ items$/ }));
  await expect(counts).toHaveCount(3);
  const [categoryCount, itemCount, photoCount] = (await counts.allInnerTexts()).map(text =>
    parseInt(text),
  );

  await openApp(page, { dataset: 'empty' });
  await page.getByRole('button', { name: 'Restore a backup' }).click();
  await pickFiles(page.getByRole('button', { name: 'Choose file' }), file.path);
  await page.getByRole('alertdialog').getByLabel('Password').fill('correct horse');
  await pressDialogButton(page, 'Unlock');
  await page.getByRole('button', { name: 'Restore', exact: true }).click();

  await expect(
    page.getByText(
      new RegExp(
        `^${itemCount}\\sitems, .*, ${photoCount}\\sphotos, ${categoryCount}\\scategories`,
      ),
    ),
  ).toBeVisible();
});
