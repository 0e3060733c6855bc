import { QueryContent } from '../../../components/states/QueryContent';
import type { ScreenProps } from '../../../navigation/types';
import { ItemLoader, type LoadedItem } from '../../items/components/ItemLoader';
import { useGetEntryQuery } from '../api';
import { EntryForm } from '../components/EntryForm';

export function EntryEditorScreen({ route }: ScreenProps<'EntryEditor'>) {
  const { itemId, entryId } = route.params;
  return (
    <ItemLoader itemId={itemId}>
      {loadedItem =>
        entryId === undefined ? (
          <EntryForm {...loadedItem} />
        ) : (
          <StoredEntryForm {...loadedItem} entryId={entryId} />
        )
      }
    </ItemLoader>
  );
}

function StoredEntryForm({ entryId, ...loadedItem }: LoadedItem & { entryId: string }) {
  const query = useGetEntryQuery(entryId);
  return (
    <QueryContent query={query}>
      {entry => <EntryForm {...loadedItem} entry={entry} />}
    </QueryContent>
  );
}
