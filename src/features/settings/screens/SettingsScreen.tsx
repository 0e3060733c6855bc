import { useTranslation } from 'react-i18next';

import { Group } from '../../../components/lists/Group';
import { Row } from '../../../components/lists/Row';
import { SelectRow } from '../../../components/lists/SelectRow';
import { SwitchRow } from '../../../components/lists/ToggleRows';
import { Header } from '../../../components/screens/Header';
import { ScrollScreen } from '../../../components/screens/Screen';
import { APPEARANCES, type Language, LANGUAGES } from '../../../domain/settings';
import type { ScreenProps } from '../../../navigation/types';
import { useSettings } from '../../../store/useSettings';
import { tileColors } from '../../../theme/tokens';
import { useUpdateSettingsMutation } from '../api';
import { AlertTimeRow } from '../components/AlertTimeRow';
import { CurrencyRow } from '../components/CurrencyRow';
import { DataGroup } from '../components/DataGroup';
import { RetentionRow } from '../components/RetentionRow';

/** Each in its own language, so that it can be found from any interface language. */
const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', ko: '한국어', ja: '日本語' };

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { t } = useTranslation();
  const settings = useSettings();
  const [updateSettings] = useUpdateSettingsMutation();

  return (
    <ScrollScreen>
      <Header title={t('navigation.tabs.Settings')} />
      <DataGroup />
      <Group header={t('settings.preferences')}>
        <SelectRow
          icon="translate"
          iconColor={tileColors.blue}
          title={t('settings.language')}
          options={[
            { value: 'system' as const, label: t('settings.systemLanguage') },
            ...LANGUAGES.map(value => ({ value, label: LANGUAGE_NAMES[value] })),
          ]}
          value={settings.language}
          onChange={language => updateSettings({ language }).unwrap()}
        />
        <SelectRow
          icon="theme-light-dark"
          iconColor={tileColors.indigo}
          title={t('settings.appearance')}
          options={APPEARANCES.map(value => ({ value, label: t(`settings.appearances.${value}`) }))}
          value={settings.appearance}
          onChange={appearance => updateSettings({ appearance }).unwrap()}
        />
        <CurrencyRow />
        <AlertTimeRow />
        <RetentionRow />
      </Group>
      <Group footer={t('settings.diagnosticsNote')}>
        <SwitchRow
          icon="stethoscope"
          iconColor={tileColors.gray}
          title={t('settings.diagnostics')}
          value={settings.diagnosticsOptIn}
          onChange={diagnosticsOptIn => updateSettings({ diagnosticsOptIn }).unwrap()}
        />
      </Group>
      <Group>
        <Row
          icon="information"
          iconColor={tileColors.gray}
          title={t('settings.about.title')}
          hasChevron
          onPress={() => navigation.navigate('About')}
        />
      </Group>
    </ScrollScreen>
  );
}
