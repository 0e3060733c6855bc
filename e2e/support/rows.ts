import { expect, type Locator, type Page } from '@playwright/test';

type RowRole = 'button' | 'radio' | 'checkbox' | 'switch';

/** A row's name is its title, followed by its subtitle or value. The topmost sheet is last. */
export function getRow(page: Page, title: string, role: RowRole = 'button'): Locator {
  return page.getByRole(role, { name: new RegExp(`^${title}(,|$)`) }).last();
}

export async function closeSheetWith(button: Locator): Promise<void> {
  await button.click();
  await expect(button).toBeHidden();
}

/** Opens a row's sheet of options, and chooses one. */
export async function chooseOption(
  page: Page,
  rowTitle: string,
  optionLabel: string,
): Promise<void> {
  await getRow(page, rowTitle).click();
  await closeSheetWith(getRow(page, optionLabel, 'radio'));
}
