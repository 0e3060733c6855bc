import { screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Text } from 'react-native';

import { createTestServices } from '../../test/fakes/createTestServices';
import { renderRoot } from '../../test/renderRoot';
import { openTab, pressButton } from '../../test/userActions';
import { Button } from '../components/primitives/Button';
import { AppProviders } from '../features/startup/components/AppProviders';
import { AppNavigator } from './AppNavigator';
import { useHideBottomBar } from './useHideBottomBar';
import { useOpenTabRoot } from './useOpenTabRoot';

function FindButton({ query }) {
  const openTabRoot = useOpenTabRoot();
  return <Button label={`Find ${query}`} onPress={() => openTabRoot('Search', { query })} />;
}

function HomeScreen({ navigation }) {
  const [isSelecting, setIsSelecting] = useState(false);
  useHideBottomBar(isSelecting);
  return (
    <>
      <Button label="Open page" onPress={() => navigation.navigate('About')} />
      <Button label="Open modal" onPress={() => navigation.navigate('CsvExport')} />
      <Button label="Toggle selection" onPress={() => setIsSelecting(!isSelecting)} />
      <FindButton query="tea" />
    </>
  );
}

const ROUTES = {
  Search: ({ route }) => <Text>Query: {route.params?.query ?? 'none'}</Text>,
  Home: HomeScreen,
  About: () => <Text>Page content</Text>,
  CsvExport: () => <FindButton query="coffee" />,
};

async function renderNavigator(routes = ROUTES, options = {}) {
  const testServices = createTestServices(options);
  await renderRoot(testServices, services => (
    <AppProviders services={services}>
      <AppNavigator routes={routes} />
    </AppProviders>
  ));
  return testServices;
}

describe('bottom tabs', () => {
  it('shows only the registered tabs, in their fixed order', async () => {
    await renderNavigator();

    const labels = screen.getAllByText(/^(Home|Categories|Search|Statistics|Settings)$/);

    expect(labels.map(label => label.props.children)).toEqual(['Home', 'Search']);
  });

  it('hides the bar during a selection', async () => {
    await renderNavigator();

    await pressButton('Toggle selection');

    expect(screen.queryByLabelText('Search')).toBeNull();
  });

  it('shows the bar again after a selection', async () => {
    await renderNavigator();
    await pressButton('Toggle selection');

    await pressButton('Toggle selection');

    expect(screen.getByLabelText('Search')).toBeVisible();
  });
});

describe('default header buttons', () => {
  it.each([
    ['en', 'Back'],
    ['ja', '戻る'],
  ])('closes a pushed screen in %s with %s', async (language, label) => {
    await renderNavigator(ROUTES, { locale: { languageCodes: [language] } });
    await pressButton('Open page');

    await pressButton(label);

    expect(screen.queryByText('Page content')).toBeNull();
  });

  it('closes a modal with Cancel', async () => {
    await renderNavigator();
    await pressButton('Open modal');

    await pressButton('Cancel');

    expect(screen.queryByText('Find coffee')).toBeNull();
  });
});

describe('useOpenTabRoot', () => {
  it('closes a modal and opens the tab with its params', async () => {
    await renderNavigator();
    await pressButton('Open modal');

    await pressButton('Find coffee');

    expect(screen.getByText('Query: coffee')).toBeOnTheScreen();
    expect(screen.queryByText('Find coffee', { includeHiddenElements: true })).toBeNull();
  });

  it('passes params to a tab that is already mounted', async () => {
    await renderNavigator();
    await openTab('Search');
    await openTab('Home');

    await pressButton('Find tea');

    expect(screen.getByText('Query: tea')).toBeOnTheScreen();
  });
});
