import { Controller, type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Group } from '../../../components/lists/Group';
import { TextField } from '../../../components/lists/TextField';
import { SwitchRow } from '../../../components/lists/ToggleRows';
import { Banner } from '../../../components/primitives/Banner';
import { tileColors } from '../../../theme/tokens';

export interface PasswordValues {
  hasPassword: boolean;
  password: string;
  repeatedPassword: string;
}

const PASSWORD_INPUT_PROPS = {
  secureTextEntry: true,
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
} as const;

interface PasswordGroupProps {
  form: UseFormReturn<PasswordValues>;
  onSubmit: () => void;
}

export function PasswordGroup({ form, onSubmit }: PasswordGroupProps) {
  const { t } = useTranslation();
  const hasPassword = useWatch({ control: form.control, name: 'hasPassword' });

  return (
    <>
      <Group footer={hasPassword ? undefined : t('backup.export.noPasswordNote')}>
        <SwitchRow
          icon="lock"
          iconColor={tileColors.green}
          title={t('backup.export.usePassword')}
          value={hasPassword}
          onChange={isOn => form.reset({ hasPassword: isOn, password: '', repeatedPassword: '' })}
        />
        {hasPassword && <PasswordFields form={form} onSubmit={onSubmit} />}
      </Group>
      {hasPassword && (
        <Banner
          tone="warning"
          title={t('backup.export.warningTitle')}
          message={t('backup.export.warningMessage')}
        />
      )}
    </>
  );
}

function PasswordFields({ form, onSubmit }: PasswordGroupProps) {
  const { t } = useTranslation();

  return (
    <>
      <Controller
        control={form.control}
        name="password"
        rules={{
          validate: (text, { hasPassword }) =>
            !hasPassword || text !== '' || t('validation.required'),
        }}
        render={({ field, fieldState }) => (
          <TextField
            {...PASSWORD_INPUT_PROPS}
            label={t('backup.password')}
            autoFocus
            returnKeyType="next"
            submitBehavior="submit"
            value={field.value}
            error={fieldState.error?.message}
            onChangeText={field.onChange}
            onBlur={field.onBlur}
            onSubmitEditing={() => form.setFocus('repeatedPassword')}
          />
        )}
      />
      <Controller
        control={form.control}
        name="repeatedPassword"
        rules={{
          validate: (text, { password }) =>
            text === password || t('backup.export.passwordMismatch'),
        }}
        render={({ field: { ref, ...field }, fieldState }) => (
          <TextField
            {...PASSWORD_INPUT_PROPS}
            ref={ref}
            label={t('backup.export.repeatPassword')}
            value={field.value}
            error={fieldState.error?.message}
            onChangeText={field.onChange}
            onBlur={field.onBlur}
            onSubmitEditing={onSubmit}
          />
        )}
      />
    </>
  );
}
