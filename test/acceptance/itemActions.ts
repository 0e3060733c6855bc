import type { Field } from '../../src/domain/field';
import { insertCategory, insertItem, type ItemOverrides, type ValuesByLabel } from '../builders';
import { createTestContext, type TestContext } from '../createTestContext';
import { renderApp } from '../renderApp';
import { chooseMenuOption, pressButton } from '../userActions';

export async function chooseItemAction(name: string) {
  await pressButton('More');
  await chooseMenuOption(name);
}

/** Launches the app with one category of `fields`, and opens the editor for a new item. */
export async function renderNewItemEditor(fields: Field[], context?: TestContext) {
  const testContext = context ?? (await createTestContext());
  const category = await insertCategory(testContext, 'Things', fields);
  const app = await renderApp(testContext);
  await pressButton('Add item');
  return { ...app, category };
}

/** Launches the app with one item titled "Kettle", and opens its detail screen. */
export async function renderItemDetail(
  fields: Field[],
  values: ValuesByLabel,
  { context, ...overrides }: ItemOverrides & { context?: TestContext } = {},
) {
  const testContext = context ?? (await createTestContext());
  const category = await insertCategory(testContext, 'Things', fields);
  const item = await insertItem(testContext, category, { Title: 'Kettle', ...values }, overrides);
  const app = await renderApp(testContext);
  await pressButton('Kettle');
  return { ...app, category, item };
}
