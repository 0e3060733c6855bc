import { fireEvent, screen } from '@testing-library/react-native';

import { listItemEntries } from '../../src/db/entryRepository';
import { addDays } from '../../src/domain/calendarDay';
import { buildAmount, buildField, insertCategory, insertItem } from '../builders';
import { createTestContext } from '../createTestContext';
import { injectFault } from '../faultInjection';
import { renderApp } from '../renderApp';
import { flushUpdates } from '../timers';
import {
  chooseMenuOption,
  longPressButton,
  openTab,
  pickDate,
  pressButton,
  pressDialogButton,
  typeText,
} from '../userActions';
import { renderItemDetail } from './itemActions';

const price = buildField('Price', 'amount', { isRepeatable: true });
const entries = [{ day: '2027-01-09', values: { Price: 21 }, note: 'Sale' }];
const ENTRY_LABEL = 'Jan 9, 2027, $21.00, Sale';

function listEntryLabels(): string[] {
  return screen.queryAllByLabelText(/^Jan \d+, 2027/).map(row => row.props.accessibilityLabel);
}

async function addEntry(day: string, priceText: string) {
  await pressButton('Add entry');
  await pickDate(/^Date/, day);
  await typeText('Price', priceText);
  await pressButton('Save');
}

describe('History', () => {
  it('lists three added entries under a chart with three rising points', async () => {
    const context = await createTestContext();
    await insertItem(context, await insertCategory(context, 'Purchases', [price]), {
      Title: 'Coffee',
    });
    await renderApp(context);
    await pressButton('Coffee');

    await addEntry('2027-01-02', '5');
    await addEntry('2027-01-05', '6');
    await addEntry('2027-01-08', '7');

    expect(listEntryLabels()).toEqual([
      'Jan 8, 2027, $7.00, Up $1.00',
      'Jan 5, 2027, $6.00, Up $1.00',
      'Jan 2, 2027, $5.00',
    ]);
    expect(
      screen.getByLabelText(
        'Price, line chart. Jan 2, 2027: $5.00; Jan 5, 2027: $6.00; Jan 8, 2027: $7.00',
      ),
    ).toBeOnTheScreen();
  });

  it.each([
    ['Weight', 'Weight, line chart. Jan 2, 2027: 250'],
    ['EUR', 'Price, line chart. Jan 2, 2027: €9.00'],
  ])('plots %s when it is chosen', async (choice, expectedLabel) => {
    const weight = buildField('Weight', 'number', { isRepeatable: true });
    const earlierEntry = {
      day: '2027-01-02',
      values: { Price: buildAmount(9, 'EUR'), Weight: 250 },
    };
    await renderItemDetail([price, weight], {}, { entries: [earlierEntry, ...entries] });

    await pressButton(choice);

    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  });

  it('shows the initial values apart from the entries', async () => {
    await renderItemDetail([price], { Price: 16 }, { entries });

    expect(screen.getByText('Initial values')).toBeOnTheScreen();
    expect(screen.getByText('$16.00')).toBeOnTheScreen();
    expect(listEntryLabels()).toEqual([ENTRY_LABEL]);
  });

  it('says that an entry has only a date', async () => {
    await renderItemDetail([price], {}, { entries: [{ day: '2027-01-09', values: {} }] });

    expect(listEntryLabels()).toEqual(['Jan 9, 2027, No values']);
  });

  it('loads the next page of the full list when it is scrolled', async () => {
    const dailyEntries = Array.from({ length: 60 }, (_, index) => ({
      day: addDays('2026-01-01', index),
      values: { Price: index },
    }));
    await renderItemDetail([price], {}, { entries: dailyEntries });
    await pressButton('Show all entries, 60');

    fireEvent.scroll(screen.getByText('Kettle · 60 entries'), {
      nativeEvent: { contentOffset: { x: 0, y: 4800 } },
    });
    await flushUpdates();

    expect(screen.getByLabelText('Jan 10, 2026, $9.00, Up $1.00')).toBeOnTheScreen();
  });

  it('is read-only for a trashed item', async () => {
    const context = await createTestContext();
    const category = await insertCategory(context, 'Things', [price]);
    await insertItem(
      context,
      category,
      { Title: 'Kettle' },
      { entries, deletedAt: context.services.clock.now() },
    );
    await renderApp(context);

    await openTab(/^Trash/);
    await pressButton('Kettle');

    expect(screen.getByText('Sale')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Add entry|Sale/ })).toBeNull();
  });
});

describe('a new entry', () => {
  it('starts empty, dated today, in the previous currency', async () => {
    await renderItemDetail([price], { Price: buildAmount(9, 'EUR') });

    await pressButton('Add entry');

    expect(screen.getByLabelText('Price')).toHaveDisplayValue('');
    expect(screen.getByLabelText('Date, Jan 9, 2027')).toBeOnTheScreen();
    expect(screen.getByLabelText('Currency of Price: EUR')).toBeOnTheScreen();
  });

  it('takes the previous value with one tap', async () => {
    await renderItemDetail([price], { Price: 16 }, { entries });
    await pressButton('Add entry');

    await pressButton('Use previous Price: $21.00');

    expect(screen.getByLabelText('Price')).toHaveDisplayValue('21.00');
  });

  it('is not saved while a value is invalid', async () => {
    const email = buildField('Email', 'email', { isRepeatable: true });
    const { database, item } = await renderItemDetail([email], {});
    await pressButton('Add entry');

    await typeText('Email', 'abc');
    await pressButton('Save');

    expect(screen.getByText(/name@example.com/)).toBeOnTheScreen();
    expect(await listItemEntries(database, [item.id])).toEqual([]);
  });

  it('reschedules the alert of an updated alert date', async () => {
    const { services } = await renderItemDetail([price, buildField('Expiry', 'alertDate')], {
      Expiry: '2027-01-11',
    });
    await pressButton('Add entry');

    await pickDate(/^Expiry/, '2027-03-01');
    await pressButton('Save');

    expect(services.notifications.pending).toMatchObject([
      { fireAt: Date.parse('2027-03-01T09:00:00Z') },
    ]);
  });

  it('asks before discarding a changed date', async () => {
    await renderItemDetail([price], {});
    await pressButton('Add entry');
    await pickDate(/^Date/, '2027-01-02');

    await pressButton('Cancel');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  it('keeps its input after a failed save', async () => {
    const { services } = await renderItemDetail([price], {});
    await pressButton('Add entry');
    await typeText('Price', '5');
    await injectFault(services, {
      pattern: /^COMMIT/,
      error: new Error('database or disk is full'),
    });

    await pressButton('Save');
    await pressDialogButton('OK');

    expect(screen.getByLabelText('Price')).toHaveDisplayValue('5');
  });
});

describe('a stored entry', () => {
  it('keeps the value of a field that is no longer repeatable', async () => {
    await renderItemDetail([buildField('Price', 'amount')], {}, { entries });
    await pressButton(ENTRY_LABEL);

    await typeText('Note', 'Full price');
    await pressButton('Save');

    expect(listEntryLabels()).toEqual(['Jan 9, 2027, $21.00, Full price']);
  });

  it('opens from the Item Editor’s link to the latest entry', async () => {
    await renderItemDetail([price], { Price: 16 }, { entries });
    await pressButton('Edit');

    await pressButton('Latest entry: $21.00');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Sale');
  });

  it('is deleted from its editor', async () => {
    await renderItemDetail([price], {}, { entries });
    await pressButton(ENTRY_LABEL);

    await pressButton('Delete entry');

    expect(screen.getByText('No entries yet')).toBeOnTheScreen();
  });

  it('plays a haptic on a long press', async () => {
    const { services } = await renderItemDetail([price], {}, { entries });

    await longPressButton(ENTRY_LABEL);

    expect(services.haptics.impactCount).toBe(1);
  });

  it('returns after Undo', async () => {
    await renderItemDetail([price], {}, { entries });
    await longPressButton(ENTRY_LABEL);
    await chooseMenuOption('Delete entry');

    await pressButton('Undo');

    expect(listEntryLabels()).toEqual([ENTRY_LABEL]);
  });
});
