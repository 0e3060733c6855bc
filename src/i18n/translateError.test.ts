import { AppError } from '../domain/errors';
import { createTranslator } from './createI18n';
import { translateError } from './translateError';

const t = createTranslator('en');

it('interpolates the params of an AppError', () => {
  const error = new AppError('categoryNameTaken', { name: 'Books' });

  expect(translateError(t, error)).toBe('A category named “Books” already exists.');
});

it('translates the error details of an endpoint', () => {
  expect(translateError(t, { code: 'itemNotFound', params: {} })).toBe(
    'This item no longer exists.',
  );
});

it.each([new Error('SQLITE_MISUSE'), { code: 'ENOENT' }, 'failure', undefined])(
  'gives %p the generic message',
  error => {
    expect(translateError(t, error)).toBe('An unexpected error occurred. Please try again.');
  },
);
