import { defineScenes, expect } from '../support';

async function openGallery({ page, t }) {
  await page.getByRole('tab', { name: t('navigation.tabs.Settings') }).click();
  await page.getByRole('button', { name: t('home.gallery') }).click();
}

defineScenes('gallery', { dataset: 'sample' }, async ({ page, t, capture }) => {
  await openGallery({ page, t });
  const namePattern = new RegExp(`^${t('gallery.photoOf', { title: '.+' })}$`);
  const photo = page.getByRole('button', { name: namePattern }).first();
  await expect(photo).toBeVisible();
  await capture('gallery');

  await photo.click();
  await expect(page.getByText(t('gallery.viewItem'))).toBeVisible();
  await capture('gallery-viewer');
});

defineScenes('empty gallery', { dataset: 'empty' }, async ({ page, t, capture }) => {
  await openGallery({ page, t });
  await expect(page.getByText(t('gallery.emptyTitle'))).toBeVisible();
  await capture('gallery-empty');
});
