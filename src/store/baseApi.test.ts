import { createTestContext } from '../../test/createTestContext';
import { baseApi } from './baseApi';
import { createStore } from './createStore';

const readCount = jest.fn();

const { getCount, addItem } = baseApi.injectEndpoints({
  endpoints: build => ({
    getCount: build.query({ queryFn: readCount, providesTags: ['Items'] }),
    addItem: build.mutation({ queryFn: () => ({ data: null }), invalidatesTags: ['Items'] }),
  }),
}).endpoints;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

// A query of several statements can read before a write commits, and finish after it.
it.each([
  ['first fetch', false],
  ['refetch', true],
])('reads again if a mutation finishes during the %s of a query', async (_name, isCached) => {
  const { dispatch, getState } = createStore(await createTestContext());
  readCount.mockResolvedValue({ data: 0 });
  if (isCached) await dispatch(getCount.initiate(undefined));
  readCount.mockReturnValue(new Promise(resolve => setTimeout(resolve, 100, { data: 0 })));
  void dispatch(getCount.initiate(undefined, { forceRefetch: true }));
  await jest.advanceTimersByTimeAsync(50);

  readCount.mockResolvedValue({ data: 1 });
  await dispatch(addItem.initiate(undefined));
  await jest.advanceTimersByTimeAsync(100);

  expect(getCount.select(undefined)(getState()).data).toBe(1);
});
