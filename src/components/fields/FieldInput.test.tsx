import { screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Platform } from 'react-native';

import { buildField, insertCategory, insertItem } from '../../../test/builders';
import { createTestContext, type TestContext } from '../../../test/createTestContext';
import { renderComponent } from '../../../test/renderComponent';
import { runAndFlush } from '../../../test/timers';
import { pickDate, pressButton, submitInput, typeText } from '../../../test/userActions';
import type { Field } from '../../domain/field';
import { createEmptyDraft, type FieldDraft } from '../../domain/fieldDraft';
import { FieldInput } from './FieldInput';

async function renderInput(
  field: Field,
  options: { draft?: FieldDraft; context?: TestContext } = {},
) {
  const handleChange = jest.fn();

  function ControlledInput() {
    const [draft, setDraft] = useState(options.draft ?? createEmptyDraft(field, 'USD'));
    handleChange.mockImplementation(setDraft);
    return <FieldInput field={field} draft={draft} onChange={handleChange} />;
  }

  const { services } = await renderComponent(<ControlledInput />, options.context);
  return { services, getDraft: () => handleChange.mock.lastCall?.[0] };
}

it.each([
  ['phone', 'phone-pad'],
  ['email', 'email-address'],
  ['url', 'url'],
  ['amount', 'decimal-pad'],
  ['number', Platform.select({ ios: 'numbers-and-punctuation', android: 'numeric' })],
] as const)('opens a %s field with the %s keyboard', async (type, keyboardType) => {
  await renderInput(buildField('Value', type));

  expect(screen.getByLabelText('Value')).toHaveProp('keyboardType', keyboardType);
});

describe('tags', () => {
  const field = buildField('Tags', 'tags');

  it('leaves typed text unchanged, including commas', async () => {
    const { getDraft } = await renderInput(field);

    await typeText('Tags', '캠핑, ㅇ');

    expect(getDraft()).toEqual({ type: 'tags', tags: [], pendingText: '캠핑, ㅇ' });
  });

  it('splits the text into tags on the return key', async () => {
    const { getDraft } = await renderInput(field);

    await typeText('Tags', 'お茶、gift');
    await submitInput('Tags');

    expect(getDraft()).toEqual({ type: 'tags', tags: ['お茶', 'gift'], pendingText: '' });
  });

  it('completes the last typed tag from stored tags', async () => {
    const context = await createTestContext();
    const category = await insertCategory(context, 'Gear', [field]);
    await insertItem(context, category, { Title: 'Tent', Tags: ['camping'] });
    const { getDraft } = await renderInput(field, { context });

    await typeText('Tags', 'summer, CAM');
    await pressButton('Add tag camping');

    expect(getDraft()).toEqual({ type: 'tags', tags: ['summer', 'camping'], pendingText: '' });
  });

  it('removes a tag and keeps the typed text', async () => {
    const { getDraft } = await renderInput(field, {
      draft: { type: 'tags', tags: ['a', 'b'], pendingText: 'c' },
    });

    await pressButton('Remove a');

    expect(getDraft()).toEqual({ type: 'tags', tags: ['b'], pendingText: 'c' });
  });
});

describe('amount', () => {
  it('lists the current and the default currency first', async () => {
    await renderInput(buildField('Price', 'amount', { options: { currency: 'CHF' } }));

    await pressButton('Currency of Price: CHF');

    const [firstOption, secondOption] = screen.getAllByRole('radio');
    expect(firstOption).toHaveAccessibleName(/CHF/);
    expect(secondOption).toHaveAccessibleName(/USD/);
  });

  it('finds a currency by its name', async () => {
    const { getDraft } = await renderInput(buildField('Price', 'amount'));

    await pressButton('Currency of Price: USD');
    await typeText('Search', 'baht');
    await pressButton(/Thai Baht/i);

    expect(getDraft()).toMatchObject({ currency: 'THB' });
  });
});

describe('dropdown', () => {
  const field = buildField('Size', 'dropdown', { options: { choices: ['S', 'M'] } });

  it('marks a choice that was removed', async () => {
    await renderInput(field, { draft: { type: 'dropdown', text: 'XL' } });

    expect(screen.getByText('XL (removed)')).toBeOnTheScreen();
  });

  it('clears the choice', async () => {
    const { getDraft } = await renderInput(field, { draft: { type: 'dropdown', text: 'M' } });

    await pressButton('Size, M');
    await pressButton('Not set');

    expect(getDraft()).toEqual({ type: 'dropdown', text: '' });
  });
});

describe('alert date', () => {
  const field = buildField('Expiry', 'alertDate', { options: { alertOffsetsDays: [3] } });
  const draft: FieldDraft = { type: 'alertDate', day: '2027-03-01', offsetsDays: [3] };

  async function renderDeniedInput() {
    return renderInput(field, {
      draft,
      context: await createTestContext({ notificationPermission: 'denied' }),
    });
  }

  it('adds an offset', async () => {
    const { getDraft } = await renderInput(field, { draft });

    await pressButton('1 day before');

    expect(getDraft()).toMatchObject({ offsetsDays: [1, 3] });
  });

  it('requests permission when a date is chosen', async () => {
    const context = await createTestContext({ notificationPermission: 'undetermined' });
    await renderInput(field, { context });

    await pickDate(/^Expiry/, '2027-03-01');

    expect(context.services.notifications.permissionRequestCount).toBe(1);
  });

  it.each([
    ['2027-01-12', 1],
    ['2027-01-13', 0],
  ])(
    'at noon on January 9, a 3-day offset for %s has %i past-time warnings',
    async (day, count) => {
      await renderInput(field, { draft: { ...draft, day } });

      expect(screen.queryAllByText(/already passed/)).toHaveLength(count);
    },
  );

  it('opens the system settings from the denied banner', async () => {
    const { services } = await renderDeniedInput();

    await pressButton('Open settings');

    expect(services.notifications.settingsOpenCount).toBe(1);
  });

  it('clears the denied banner on return from the system settings', async () => {
    const { services } = await renderDeniedInput();
    expect(screen.getByText('Notifications are off')).toBeOnTheScreen();

    services.notifications.permission = 'granted';
    await runAndFlush(() => services.lifecycle.enterForeground());

    expect(screen.queryByText('Notifications are off')).toBeNull();
  });
});
