import type { ScreenProps } from '../../../navigation/types';
import { ItemLoader } from '../components/ItemLoader';
import { NewItemEditor } from '../components/NewItemEditor';
import { DuplicateItemEditor, ExistingItemEditor } from '../components/StoredItemEditors';

export function ItemEditorScreen({ route: { params } }: ScreenProps<'ItemEditor'>) {
  if (params.mode === 'create') {
    return <NewItemEditor defaultCategoryId={params.categoryId} />;
  }
  const Editor = params.mode === 'edit' ? ExistingItemEditor : DuplicateItemEditor;
  return <ItemLoader itemId={params.itemId}>{loadedItem => <Editor {...loadedItem} />}</ItemLoader>;
}
