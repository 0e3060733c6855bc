import { FlashList } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useMemo } from 'react';

import { UNANCHORED_POSITION } from '../../../components/lists/contentPosition';
import { GroupCell } from '../../../components/lists/Group';
import { useScrollProps } from '../../../components/screens/useScrollProps';
import { ErrorState } from '../../../components/states/ErrorState';
import { spacing } from '../../../theme/tokens';

const FOOTER_STYLE = { paddingTop: spacing.lg };

/** The part of an infinite query's result that PagedList reads. */
interface PagedQuery<Row> {
  data?: { pages: Row[][] };
  error?: unknown;
  isError: boolean;
  hasNextPage: boolean;
  isFetching: boolean;
  fetchNextPage: () => unknown;
}

interface PagedListProps<Row> {
  query: PagedQuery<Row>;
  /** Above the group. */
  header: ReactNode;
  /** Inside the group, above the rows. */
  firstCell?: ReactNode;
  /** Below the group, once the last page is loaded. */
  footer?: ReactElement;
  renderRow: (row: Row) => ReactNode;
}

/** A virtualized group that fills the screen and loads pages as it is scrolled. */
export function PagedList<Row extends { id: string }>({
  query,
  header,
  firstCell,
  footer,
  renderRow,
}: PagedListProps<Row>) {
  const scrollProps = useScrollProps({ paddingTop: 0 });
  const rows = useMemo(() => query.data?.pages.flat() ?? [], [query.data]);

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetching) query.fetchNextPage();
  }

  const pageError = query.isError ? (
    <ErrorState error={query.error} onRetry={loadNextPage} />
  ) : null;

  return (
    <FlashList
      {...scrollProps}
      data={rows}
      keyExtractor={row => row.id}
      maintainVisibleContentPosition={UNANCHORED_POSITION}
      onEndReached={loadNextPage}
      onEndReachedThreshold={2}
      ListHeaderComponent={
        <>
          {header}
          {firstCell && (
            <GroupCell isFirst isLast={false}>
              {firstCell}
            </GroupCell>
          )}
        </>
      }
      ListFooterComponent={query.hasNextPage ? pageError : footer}
      ListFooterComponentStyle={FOOTER_STYLE}
      renderItem={({ item: row, index }) => (
        <GroupCell isFirst={index === 0 && !firstCell} isLast={index === rows.length - 1}>
          {renderRow(row)}
        </GroupCell>
      )}
    />
  );
}
