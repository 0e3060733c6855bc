import { useTranslation } from 'react-i18next';

import { useActionMenu } from '../../../components/overlays/useActionMenu';
import { useDatePicker } from '../../../components/overlays/useDatePicker';
import { useSnackbar } from '../../../components/overlays/useSnackbar';
import type { UpcomingDate } from '../../../domain/upcoming';
import { useFormatters } from '../../../i18n/useFormatters';
import { useCategories } from '../../../store/useCategories';
import { useSetItemValueMutation } from '../../items/api';

/** Returns a function that offers to change or clear a date, with Undo. */
export function useUpcomingDateMenu(): (date: UpcomingDate) => void {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const categories = useCategories();
  const showActionMenu = useActionMenu();
  const showSnackbar = useSnackbar();
  const { pickDay } = useDatePicker();
  const [setItemValue] = useSetItemValueMutation();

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
    const isRequired = categories.some(({ fields }) =>
      fields.some(field => field.id === date.fieldId && field.isRequired),
    );
    const changeAction = {
      label: t('alerts.changeDate'),
      icon: 'calendar-edit-outline',
      onPress: () => changeDate(date),
    } as const;
    const clearAction = {
      label: t('alerts.clearDate'),
      icon: 'calendar-remove-outline',
      isDestructive: true,
      onPress: () => saveDate(date, null, t('alerts.dateCleared')),
    } as const;
    showActionMenu(isRequired ? [changeAction] : [changeAction, clearAction], date.itemTitle);
  };
}
