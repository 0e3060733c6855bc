import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { PICKER_INPUT_LABELS } from './fakes/FakeDateTimePicker';
import { DIALOG_TEST_ID } from './fakes/FakeDialog';
import { runAndFlush } from './timers';

type Name = string | RegExp;
type Element = typeof screen.root;

const RETRY_INTERVAL = 500;
const PRESSABLE_ROLE_PATTERN = /^(button|checkbox|combobox|imagebutton|link|menuitem|radio)$/;

function hasHostType(element: Element, hostType: string): boolean {
  return element.type === hostType;
}

/** Scopes queries to the topmost modal, if any, since a user cannot reach what it covers. */
function getReachableScope() {
  const modals = screen.root.findAll(element => hasHostType(element, 'Modal'));
  return within(modals.at(-1) ?? screen.root);
}

/** Retries rarely, because each failed query formats the whole tree for its error message. */
function findElement(query: () => Element): Promise<Element> {
  return waitFor(query, { interval: RETRY_INTERVAL });
}

function findByRole(role: Name, name: Name): Promise<Element> {
  return findElement(() => getReachableScope().getByRole(role, { name }));
}

function findInput(label: Name): Promise<Element> {
  return findElement(() => {
    const [input, ...otherInputs] = getReachableScope()
      .getAllByLabelText(label)
      .filter(element => hasHostType(element, 'TextInput'));
    if (!input || otherInputs.length > 0) {
      throw new Error(`Expected exactly one text input with label: ${label}`);
    }
    return input;
  });
}

/** Does not await the handler, which can be waiting for the user's next action. */
function dispatchEvent(element: Element, eventName: string, payload?: unknown): Promise<void> {
  return runAndFlush(() => {
    fireEvent(element, eventName, payload);
  });
}

export async function pressElement(element: Element): Promise<void> {
  await dispatchEvent(element, 'press');
}

/** Presses a button, link, radio or checkbox. `name` is its label or any text inside it. */
export async function pressButton(name: Name): Promise<void> {
  await pressElement(await findByRole(PRESSABLE_ROLE_PATTERN, name));
}

export async function longPressButton(name: Name): Promise<void> {
  await dispatchEvent(await findByRole(PRESSABLE_ROLE_PATTERN, name), 'longPress');
}

export async function pressDialogButton(name: Name): Promise<void> {
  const dialog = await screen.findByTestId(DIALOG_TEST_ID);
  await pressElement(within(dialog).getByRole('button', { name }));
}

/** Chooses an option of the open action sheet. */
export async function chooseMenuOption(name: Name): Promise<void> {
  await pressElement(await findByRole('button', name));
}

/** Opens a bottom tab or one of Home's tabs. */
export async function openTab(name: Name): Promise<void> {
  // On iOS the bottom tabs have the button role, and are the last buttons in the tree.
  const tab = await findElement(() => {
    const element =
      screen.queryByRole('tab', { name }) ?? screen.queryAllByRole('button', { name }).at(-1);
    if (!element) throw new Error(`Found no tab with name: ${name}`);
    return element;
  });
  await pressElement(tab);
}

export async function toggleSwitch(name: Name): Promise<void> {
  const element = await findByRole('switch', name);
  if (hasHostType(element, 'RCTSwitch')) {
    await dispatchEvent(element, 'valueChange', !element.props.value);
  } else {
    await pressElement(element);
  }
}

/** Replaces the input's text, and leaves it focused. */
export async function typeText(label: Name, text: string): Promise<void> {
  const input = await findInput(label);
  await runAndFlush(() => {
    fireEvent(input, 'focus', { nativeEvent: {} });
    fireEvent.changeText(input, text);
  });
}

export async function blurInput(label: Name): Promise<void> {
  await dispatchEvent(await findInput(label), 'blur', { nativeEvent: {} });
}

/** Presses the keyboard's return key. */
export async function submitInput(label: Name): Promise<void> {
  const input = await findInput(label);
  await dispatchEvent(input, 'submitEditing', { nativeEvent: { text: input.props.value } });
}

/** Confirms `day` (`yyyy-MM-dd`) in the open date picker. */
export async function confirmDate(day: string): Promise<void> {
  await typeText(PICKER_INPUT_LABELS.date, day);
  await submitInput(PICKER_INPUT_LABELS.date);
}

/** Presses the button that opens a date picker, and confirms `day`. */
export async function pickDate(buttonName: Name, day: string): Promise<void> {
  await pressButton(buttonName);
  await confirmDate(day);
}

/** Presses the button that opens a time picker, and confirms `time` (`HH:mm`). */
export async function pickTime(buttonName: Name, time: string): Promise<void> {
  await pressButton(buttonName);
  await typeText(PICKER_INPUT_LABELS.time, time);
  await submitInput(PICKER_INPUT_LABELS.time);
}
