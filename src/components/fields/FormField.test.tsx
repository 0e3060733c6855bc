import { screen } from '@testing-library/react-native';
import { Profiler, useState } from 'react';
import { TextInput } from 'react-native';

import { buildField } from '../../../test/builders';
import { renderComponent } from '../../../test/renderComponent';
import { blurInput, pressButton, submitInput, typeText } from '../../../test/userActions';
import type { Field } from '../../domain/field';
import type { FieldValues } from '../../domain/fieldValue';
import { Button } from '../primitives/Button';
import { FormField } from './FormField';
import { useFieldForm } from './useFieldForm';

const EMAIL_ERROR = 'Enter an address like name@example.com';

async function renderForm(fields: Field[], reloadedValues: FieldValues = {}) {
  const handleValid = jest.fn();
  const renderedLabels = new Set<string>();

  function Form() {
    const [values, setValues] = useState<FieldValues>({});
    const form = useFieldForm({
      fields,
      values,
      validate: (field, value) => (field.isRequired && !value ? { code: 'required' } : null),
    });
    return (
      <>
        {fields.map(field => (
          <Profiler key={field.id} id={field.label} onRender={id => renderedLabels.add(id)}>
            <FormField form={form} field={field} />
          </Profiler>
        ))}
        <Button label="Reload" onPress={() => setValues(reloadedValues)} />
        <Button label="Save" onPress={() => form.submitForm(handleValid)} />
      </>
    );
  }

  await renderComponent(<Form />);
  return { handleValid, renderedLabels };
}

it('shows no error while text is typed', async () => {
  await renderForm([buildField('Email', 'email')]);

  await typeText('Email', 'abc');

  expect(screen.queryByRole('alert')).toBeNull();
});

it('shows an error on blur', async () => {
  await renderForm([buildField('Email', 'email')]);

  await typeText('Email', 'abc');
  await blurInput('Email');

  expect(screen.getByRole('alert', { name: EMAIL_ERROR })).toBeOnTheScreen();
});

it('clears an error as soon as the text is valid', async () => {
  await renderForm([buildField('Email', 'email')]);
  await typeText('Email', 'abc');
  await blurInput('Email');

  await typeText('Email', 'abc@example.com');

  expect(screen.queryByRole('alert')).toBeNull();
});

it('shows no error for a required field that is left without typing', async () => {
  await renderForm([buildField('Note', 'text', { isRequired: true })]);

  await blurInput('Note');

  expect(screen.queryByRole('alert')).toBeNull();
});

it('blocks a submit while a required field is empty', async () => {
  const { handleValid } = await renderForm([buildField('Note', 'text', { isRequired: true })]);

  await pressButton('Save');

  expect(screen.getByRole('alert', { name: 'This is required' })).toBeOnTheScreen();
  expect(handleValid).not.toHaveBeenCalled();
});

it('submits parsed values and omits empty fields', async () => {
  const urlField = buildField('Shop', 'url');
  const { handleValid } = await renderForm([urlField, buildField('Note', 'text')]);

  await typeText('Shop', 'example.com');
  await pressButton('Save');

  expect(handleValid).toHaveBeenCalledWith({
    [urlField.id]: { type: 'url', text: 'https://example.com' },
  });
});

it('names the limit when the return key would add too many tags', async () => {
  await renderForm([buildField('Tags', 'tags')]);

  await typeText('Tags', Array.from({ length: 101 }, (_, index) => index).join(','));
  await submitInput('Tags');

  expect(screen.getByRole('alert', { name: 'Use at most 100 tags' })).toBeOnTheScreen();
});

it('moves the focus to the next keyboard field on the return key', async () => {
  await renderForm([
    buildField('Email', 'email'),
    buildField('Day', 'date'),
    buildField('Shop', 'url'),
  ]);

  await submitInput('Email');

  const focusedInput = jest.mocked(TextInput.prototype.focus).mock.contexts.at(-1);
  expect(focusedInput).toMatchObject({ props: { 'aria-label': 'Shop' } });
});

it('renders only the edited field of 100 on a keystroke', async () => {
  const fields = Array.from({ length: 100 }, (_, index) => buildField(`Field ${index}`, 'text'));
  const { renderedLabels } = await renderForm(fields);
  await typeText('Field 50', 'a');
  renderedLabels.clear();

  await typeText('Field 50', 'ab');

  expect([...renderedLabels]).toEqual(['Field 50']);
});

describe('after a stored value changes', () => {
  const field = buildField('Note', 'text');
  const reloadedValues: FieldValues = { [field.id]: { type: 'text', text: 'Stored' } };

  it('updates an unedited field', async () => {
    await renderForm([field], reloadedValues);

    await pressButton('Reload');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Stored');
  });

  it('keeps the text of an edited field', async () => {
    await renderForm([field], reloadedValues);
    await typeText('Note', 'Typed');

    await pressButton('Reload');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Typed');
  });
});
