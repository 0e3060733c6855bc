import type { FeatureRoutes } from '../../navigation/types';
import { EntryEditorScreen } from './screens/EntryEditorScreen';
import { ItemChangesScreen } from './screens/ItemChangesScreen';
import { ItemEntriesScreen } from './screens/ItemEntriesScreen';

export const historyRoutes: FeatureRoutes = {
  EntryEditor: EntryEditorScreen,
  ItemEntries: ItemEntriesScreen,
  ItemChanges: ItemChangesScreen,
};
