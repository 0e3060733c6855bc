import { screen } from '@testing-library/react-native';
import { useTranslation } from 'react-i18next';

import { renderComponent } from '../../../../test/renderComponent';
import { runAndFlush } from '../../../../test/timers';
import { pressButton } from '../../../../test/userActions';
import { Button } from '../../../components/primitives/Button';
import { Text } from '../../../components/primitives/Text';
import { useFormatters } from '../../../i18n/useFormatters';
import { baseApi } from '../../../store/baseApi';
import { toQueryFn } from '../../../store/toQueryFn';
import { updateSettings } from '../../settings/operations/updateSettings';

const { useUpdateTestSettingsMutation } = baseApi.injectEndpoints({
  endpoints: build => ({
    updateTestSettings: build.mutation({
      queryFn: toQueryFn(updateSettings),
      invalidatesTags: ['Settings'],
    }),
  }),
});

function SettingsForm({ changes = {} }) {
  const { t } = useTranslation();
  const { formatDay, formatNumber } = useFormatters();
  const [saveChanges] = useUpdateTestSettingsMutation();
  return (
    <>
      <Text>{formatDay('2027-03-01')}</Text>
      <Text>{formatNumber(2_750_000)}</Text>
      <Button label={t('common.save')} onPress={() => saveChanges(changes)} />
    </>
  );
}

describe('preferences', () => {
  it('changes strings and dates with the language setting', async () => {
    await renderComponent(<SettingsForm changes={{ language: 'ja' }} />);

    await pressButton('Save');

    expect(screen.getByText('保存')).toBeOnTheScreen();
    expect(screen.getByText('2027年3月1日')).toBeOnTheScreen();
  });

  it('changes colors with the appearance setting', async () => {
    await renderComponent(<SettingsForm changes={{ appearance: 'dark' }} />);

    await pressButton('Save');

    expect(screen.getByText('Mar 1, 2027')).toHaveStyle({ color: '#FFFFFF' });
  });

  it.each([
    [{ languageCodes: ['ko'] }, '저장'],
    [{ decimalSeparator: ',', groupingSeparator: '.' }, '2,75'],
  ])('applies the device locale %j on foreground', async (changes, expectedText) => {
    const { services } = await renderComponent(<SettingsForm />);
    services.deviceLocale.setLocaleInfo(changes);

    await runAndFlush(() => services.lifecycle.enterForeground());

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('error boundary', () => {
  const error = new Error('Invalid state');
  let isFailing;

  function FailingContent() {
    if (isFailing) throw error;
    return <Text>Content</Text>;
  }

  beforeEach(() => {
    isFailing = true;
    // React reports every caught render error to the console.
    jest.spyOn(console, 'error').mockImplementation();
  });

  it('shows a message in place of the splash screen', async () => {
    const { services } = await renderComponent(<FailingContent />);

    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
    expect(services.splashScreen.isVisible).toBe(false);
  });

  it('logs the error', async () => {
    const { services } = await renderComponent(<FailingContent />);

    expect(services.logger.errors).toEqual([{ message: 'Rendering failed', error }]);
  });

  it('renders the content again after Retry', async () => {
    await renderComponent(<FailingContent />);
    isFailing = false;

    await pressButton('Retry');

    expect(screen.getByText('Content')).toBeOnTheScreen();
  });
});
