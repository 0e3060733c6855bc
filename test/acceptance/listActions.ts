import { fireEvent, screen } from '@testing-library/react-native';

import type { Field } from '../../src/domain/field';
import {
  buildItemRecord,
  insertCategory,
  insertItemRecords,
  type ItemOverrides,
} from '../builders';
import { createTestContext } from '../createTestContext';
import { flushUpdates } from '../timers';

/** The height that the FlashList mock gives every row. */
const ROW_HEIGHT = 100;
const CARD_LABEL_PATTERN = /^.+, Things(,|$)/;

export function buildNumberedTitles(count: number): string[] {
  return Array.from({ length: count }, (_, index) => `Item ${index}`);
}

/** Stores items in the category "Things". The first title is the most recently updated one. */
export async function createListContext(
  titles: string[],
  fields: Field[] = [],
  overrides: ItemOverrides = {},
) {
  const context = await createTestContext();
  const category = await insertCategory(context, 'Things', fields);
  const now = context.services.clock.now();
  const items = titles.map((title, index) =>
    buildItemRecord(category, { Title: title }, { createdAt: now - 1 - index, ...overrides }),
  );
  await insertItemRecords(context, items);
  return { ...context, category, items };
}

/** Returns the rendered cards of "Things" from the top. Recycling leaves the tree in any order. */
export function listCardTitles(): string[] {
  return screen
    .queryAllByLabelText(CARD_LABEL_PATTERN)
    .sort((first, second) => getRowIndex(first) - getRowIndex(second))
    .map(card => card.props.accessibilityLabel.split(', ')[0]);
}

function getRowIndex(element: typeof screen.root): number {
  return element.props.index ?? getRowIndex(element.parent);
}

export async function scrollToRow(index: number): Promise<void> {
  const [card] = screen.getAllByLabelText(CARD_LABEL_PATTERN);
  fireEvent.scroll(card, { nativeEvent: { contentOffset: { x: 0, y: index * ROW_HEIGHT } } });
  await flushUpdates();
}
