import { createTextSchema, emailSchema, phoneSchema } from '@quadlight/common/schemas/fields.js';
import { render, screen, userEvent } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import * as z from 'zod';

import '../../support/app/environment.js';
import { Button } from '../../../src/components/ui/Button.js';
import { TextField } from '../../../src/components/ui/form/TextField.js';
import { useSchemaForm } from '../../../src/components/ui/form/useSchemaForm.js';
import { ThemeProvider } from '../../../src/styles/ThemeProvider.js';
import { createI18n } from '../../../src/text/createI18n.js';
import { describeError } from '../../../src/text/errorMessages.js';

const TEXT_SCHEMA = createTextSchema(10, 20);

function NoteForm({ fieldSchema, onSubmit }) {
  const schema = z.object({ note: fieldSchema });
  const { control, handleSubmit } = useSchemaForm(schema, { defaultValues: { note: '' } });
  return (
    <ThemeProvider>
      <TextField control={control} name="note" label="Note" maxLength={20} />
      <Button label="Send" onPress={handleSubmit((values) => onSubmit(values))} />
    </ThemeProvider>
  );
}

async function submitText(text, { fieldSchema = TEXT_SCHEMA, language = 'en' } = {}) {
  const onSubmit = jest.fn();
  const user = userEvent.setup();
  render(
    <I18nextProvider i18n={createI18n(language)}>
      <NoteForm fieldSchema={fieldSchema} onSubmit={onSubmit} />
    </I18nextProvider>
  );
  await user.paste(screen.getByLabelText('Note'), text);
  await user.press(screen.getByRole('button', { name: 'Send' }));
  return onSubmit;
}

test.each([
  ['short', TEXT_SCHEMA, 'Write at least 10 characters.'],
  ['x'.repeat(21), TEXT_SCHEMA, 'Use at most 20 characters.'],
  ['   ', createTextSchema(1, 20), 'Fill this in.'],
  ['call me', phoneSchema, 'Enter one phone number.'],
  ['sam@', emailSchema, 'Enter an email address, like name@example.com.'],
])('"%s" is refused in plain words and stays in the field', async (text, fieldSchema, message) => {
  const onSubmit = await submitText(text, { fieldSchema });

  expect(await screen.findByRole('alert')).toHaveTextContent(message);
  expect(screen.getByLabelText('Note')).toHaveProp('value', text);
  expect(onSubmit).not.toHaveBeenCalled();
});

test('an error is in the language of the app', async () => {
  await submitText('corto', { language: 'es' });

  expect(await screen.findByText('Escribe al menos 10 caracteres.')).toBeOnTheScreen();
});

test('a valid form submits the values that the schema parsed', async () => {
  const onSubmit = await submitText('  long enough  ');

  expect(onSubmit).toHaveBeenCalledWith({ note: 'long enough' });
});

test('the count is of code points after trimming', async () => {
  await submitText(' 🔥🔥 fire ');

  expect(screen.getByText('7 / 20')).toBeOnTheScreen();
});

test('an unknown API error code is never shown', () => {
  const { t } = createI18n('en');

  expect(describeError({ code: 'new_code' }, t)).toBe('Something went wrong. Try again.');
});
