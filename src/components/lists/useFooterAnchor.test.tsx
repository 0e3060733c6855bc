import { renderHook } from '@testing-library/react-native';

import { useFooterAnchor } from './useFooterAnchor';

it.each([
  ['scrolls by the height of an added row', 3, [[170]]],
  ['does not scroll when other content grows', 2, []],
])('%s', (_name, newItemCount, expectedCalls) => {
  const scrollToOffset = jest.fn();
  const { result, rerender } = renderHook(itemCount => useFooterAnchor(itemCount, scrollToOffset), {
    initialProps: 2,
  });
  result.current.onContentSizeChange(390, 600);
  result.current.onScrollOffsetChange(120);

  rerender(newItemCount);
  result.current.onContentSizeChange(390, 650);

  expect(scrollToOffset.mock.calls).toEqual(expectedCalls);
});
