import { fireEvent, screen } from '@testing-library/react-native';

import type { TestContext } from '../createTestContext';
import { renderApp } from '../renderApp';
import { flushUpdates } from '../timers';
import { chooseMenuOption, longPressButton, openTab, pressButton } from '../userActions';

export async function renderCategoriesTab(context?: TestContext) {
  const app = await renderApp(context);
  await openTab(/^Categories/);
  return app;
}

export async function chooseCategoryAction(categoryName: string, actionName: string) {
  await longPressButton(categoryName);
  await chooseMenuOption(actionName);
}

export async function renderCategoryEditor(context: TestContext, categoryName: string) {
  await renderCategoriesTab(context);
  await chooseCategoryAction(categoryName, 'Edit category');
}

export async function chooseFieldType(typeName: string) {
  await pressButton('Type');
  await pressButton(typeName);
}

export async function moveRowUp(label: string) {
  fireEvent(screen.getByLabelText(`Reorder ${label}`), 'accessibilityAction', {
    nativeEvent: { actionName: 'moveUp' },
  });
  await flushUpdates();
}
