import { screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { insertCategory } from '../../test/builders';
import { createTestContext } from '../../test/createTestContext';
import { injectFault } from '../../test/faultInjection';
import { renderComponent } from '../../test/renderComponent';
import { advanceTimers, runAndFlush } from '../../test/timers';
import { pressButton } from '../../test/userActions';
import { Button } from '../components/primitives/Button';
import { AppError } from '../domain/errors';
import { baseApi } from './baseApi';
import { toQueryFn } from './toQueryFn';
import { useCategories } from './useCategories';
import { useOnMutationSuccess } from './useOnMutationSuccess';

const { useRunTestOperationMutation, useGetTestPermissionQuery } = baseApi.injectEndpoints({
  endpoints: build => ({
    runTestOperation: build.mutation({
      queryFn: toQueryFn((context, operation) => operation(context)),
      invalidatesTags: ['Categories'],
    }),
    getTestPermission: build.query({
      queryFn: toQueryFn(({ services }) => services.notifications.getPermission()),
      providesTags: ['Permission'],
    }),
  }),
});

function insertBooks(context) {
  return insertCategory(context, 'Books');
}

function MutationButton({ label = 'Run', operation, onMutationSuccess = () => {} }) {
  const [runOperation] = useRunTestOperationMutation();
  useOnMutationSuccess(onMutationSuccess);
  return <Button label={label} onPress={() => runOperation(operation)} />;
}

function CategoryNames() {
  return useCategories().map(({ id, name }) => <Text key={id}>{name}</Text>);
}

function Permission() {
  return <Text>{useGetTestPermissionQuery().data}</Text>;
}

describe('useCategories', () => {
  it('follows a mutation after the cache lifetime has passed', async () => {
    await renderComponent(
      <>
        <CategoryNames />
        <MutationButton operation={insertBooks} />
      </>,
    );
    await advanceTimers(120_000);

    await pressButton('Run');

    expect(screen.getByText('Books')).toBeOnTheScreen();
  });

  it('follows a mutation while another is pending', async () => {
    await renderComponent(
      <>
        <CategoryNames />
        <MutationButton label="Export" operation={() => new Promise(() => {})} />
        <MutationButton operation={insertBooks} />
      </>,
    );
    await pressButton('Export');

    await pressButton('Run');

    expect(screen.getByText('Books')).toBeOnTheScreen();
  });

  it('keeps the categories if a refetch fails', async () => {
    const context = await createTestContext();
    await insertBooks(context);
    await renderComponent(
      <>
        <CategoryNames />
        <MutationButton operation={({ services }) => injectFault(services).then(() => null)} />
      </>,
      context,
    );

    await pressButton('Run');

    expect(context.services.logger.errors).toHaveLength(1);
    expect(screen.getByText('Books')).toBeOnTheScreen();
  });
});

describe('useOnMutationSuccess', () => {
  it.each([
    [1, 'returns a bigint', async () => ({ total: 10n })],
    [1, 'returns nothing', async () => {}],
    [0, 'fails', () => Promise.reject(new AppError('storageFull'))],
  ])('calls back %d times after a mutation that %s', async (expectedCount, _outcome, operation) => {
    const handleSuccess = jest.fn();
    await renderComponent(
      <MutationButton operation={operation} onMutationSuccess={handleSuccess} />,
    );

    await pressButton('Run');

    expect(handleSuccess).toHaveBeenCalledTimes(expectedCount);
  });
});

it('refetches the permission on foreground', async () => {
  const { services } = await renderComponent(<Permission />);
  services.notifications.permission = 'denied';

  await runAndFlush(() => services.lifecycle.enterForeground());

  expect(screen.getByText('denied')).toBeOnTheScreen();
});
