import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { type MenuAction, useActionMenu } from '../../../components/overlays/useActionMenu';
import { useDatePicker } from '../../../components/overlays/useDatePicker';
import { useSnackbar } from '../../../components/overlays/useSnackbar';
import type { UpcomingDate } from '../../../domain/upcoming';
import { useFormatters } from '../../../i18n/useFormatters';
import { useCategories } from '../../../store/useCategories';
import { useSetItemValueMutation } from '../../items/api';
import { useTrashItems } from '../../trash/hooks/useTrashItems';

/** Returns a function that offers to add an entry, change or clear the date, or trash the item. */
export function useUpcomingDateMenu(): (date: UpcomingDate) => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDay } = useFormatters();
  const categories = useCategories();
  const showActionMenu = useActionMenu();
  const showSnackbar = useSnackbar();
  const { pickDay } = useDatePicker();
  const [setItemValue] = useSetItemValueMutation();
  const trashItems = useTrashItems();

  async function saveDate(
    date: UpcomingDate,
    value: UpcomingDate['value'] | null,
    message: string,
  ) {
    const { itemId, fieldId } = date;
    await setItemValue({ itemId, fieldId, value }).unwrap();
    showSnackbar(message, {
      label: t('common.undo'),
      onPress: () => setItemValue({ itemId, fieldId, value: date.value }).unwrap(),
    });
  }

  async function changeDate(date: UpcomingDate) {
    const day = await pickDay({ title: date.fieldLabel, value: date.value.day });
    if (day !== null && day !== date.value.day) {
      await saveDate(
        date,
        { ...date.value, day },
        t('alerts.dateChanged', { day: formatDay(day) }),
      );
    }
  }

  return date => {
    const { itemId, categoryId, fieldId } = date;
    const category = categories.find(({ id }) => id === categoryId);
    const field = category?.fields.find(({ id }) => id === fieldId);
    const addEntryAction: MenuAction = {
      label: t('items.detail.addEntry'),
      icon: 'plus',
      onPress: () => navigation.navigate('EntryEditor', { itemId }),
    };
    const clearAction: MenuAction = {
      label: t('alerts.clearDate'),
      icon: 'calendar-remove-outline',
      onPress: () => saveDate(date, null, t('alerts.dateCleared')),
    };
    showActionMenu(
      [
        ...(category?.isRepeatable ? [addEntryAction] : []),
        {
          label: t('alerts.changeDate'),
          icon: 'calendar-edit-outline',
          onPress: () => changeDate(date),
        },
        ...(field?.isRequired ? [] : [clearAction]),
        {
          label: t('alerts.deleteItem'),
          icon: 'trash-can-outline',
          isDestructive: true,
          onPress: () => trashItems([itemId]),
        },
      ],
      date.itemTitle,
    );
  };
}
