import { useTranslation } from 'react-i18next';

import { Row } from '../../../components/lists/Row';
import { useDatePicker } from '../../../components/overlays/useDatePicker';
import { useFormatters } from '../../../i18n/useFormatters';
import { useSettings } from '../../../store/useSettings';
import { tileColors } from '../../../theme/tokens';
import { useUpdateSettingsMutation } from '../api';

export function AlertTimeRow() {
  const { t } = useTranslation();
  const { formatTimeOfDay } = useFormatters();
  const { alertHour, alertMinute } = useSettings();
  const [updateSettings] = useUpdateSettingsMutation();
  const { pickTime } = useDatePicker();
  const title = t('settings.alertTime');
  const time = { hour: alertHour, minute: alertMinute };

  async function handlePress() {
    const newTime = await pickTime({ title, value: time });
    if (newTime) {
      await updateSettings({ alertHour: newTime.hour, alertMinute: newTime.minute }).unwrap();
    }
  }

  return (
    <Row
      icon="bell"
      iconColor={tileColors.red}
      title={title}
      value={formatTimeOfDay(time)}
      hasChevron
      onPress={handlePress}
    />
  );
}
