import { createTestServices } from '../../test/fakes/createTestServices';
import { AppError } from '../domain/errors';
import { toQueryFn } from './toQueryFn';

let context;

beforeEach(() => {
  context = { services: createTestServices() };
});

function runOperation(operation, argument) {
  return toQueryFn(operation)(argument, { extra: context, endpoint: 'saveItem' });
}

it('passes the context and the argument to the operation', async () => {
  const operation = jest.fn();

  await runOperation(operation, 'item-1');

  expect(operation).toHaveBeenCalledWith(context, 'item-1');
});

it.each([
  [0, 0],
  [false, false],
  [undefined, null],
])('returns the result %p as the data %p', async (result, expected) => {
  expect(await runOperation(async () => result)).toEqual({ data: expected });
});

it('returns the details of an AppError without logging it', async () => {
  const result = await runOperation(() =>
    Promise.reject(new AppError('tooManyTags', { max: 100 })),
  );

  expect(result).toEqual({ error: { code: 'tooManyTags', params: { max: 100 } } });
  expect(context.services.logger.errors).toEqual([]);
});

it('logs any other error and returns it as unexpected', async () => {
  const error = new TypeError('Invalid state');

  const result = await runOperation(() => Promise.reject(error));

  expect(result).toEqual({ error: { code: 'unexpected', params: {} } });
  expect(context.services.logger.errors).toEqual([{ message: 'Endpoint saveItem failed', error }]);
});
