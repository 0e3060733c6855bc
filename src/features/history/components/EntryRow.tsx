import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useActionMenu } from '../../../components/overlays/useActionMenu';
import type { Field } from '../../../domain/field';
import type { ComparedEntry } from '../../../domain/history/entryDifferences';
import { useFormatters } from '../../../i18n/useFormatters';
import { useServices } from '../../../services/ServicesContext';
import type { LoadedItem } from '../../items/components/ItemLoader';
import { useDeleteEntry } from '../hooks/useDeleteEntry';
import { DatedValuesRow } from './DatedValuesRow';

interface EntryRowProps extends LoadedItem {
  entry: ComparedEntry;
  trendField: Field | undefined;
}

export function EntryRow({ item, category, entry, trendField }: EntryRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDay } = useFormatters();
  const { haptics } = useServices();
  const showActionMenu = useActionMenu();
  const deleteEntry = useDeleteEntry();
  const isEditable = item.deletedAt === null;

  function openEditor() {
    navigation.navigate('EntryEditor', { itemId: item.id, entryId: entry.id });
  }

  function openMenu() {
    haptics.playLightImpact();
    showActionMenu(
      [
        { label: t('history.editor.editTitle'), icon: 'pencil-outline', onPress: openEditor },
        {
          label: t('history.editor.delete'),
          icon: 'trash-can-outline',
          isDestructive: true,
          onPress: () => deleteEntry(entry.id),
        },
      ],
      formatDay(entry.day),
    );
  }

  return (
    <DatedValuesRow
      content={entry}
      fields={category.fields}
      trendField={trendField}
      difference={trendField && entry.differences[trendField.id]}
      onPress={isEditable ? openEditor : undefined}
      onLongPress={isEditable ? openMenu : undefined}
    />
  );
}
