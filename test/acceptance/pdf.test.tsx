import { screen } from '@testing-library/react-native';

import { buildField, insertCategory, insertItem } from '../builders';
import { createTestContext } from '../createTestContext';
import { getPdfText } from '../pdf/renderedPdf';
import { renderApp } from '../renderApp';
import { advanceTimers, flushUpdates } from '../timers';
import { longPressButton, openTab, pressButton } from '../userActions';
import { chooseItemAction, renderItemDetail } from './itemActions';
import { buildNumberedTitles, createListContext } from './listActions';

const RENDER_DURATION = 10_000;

async function startSlowExport() {
  const { services } = await renderItemDetail([], {});
  const { renderPdf } = services.pdfRenderer;
  jest.spyOn(services.pdfRenderer, 'renderPdf').mockImplementationOnce(async (html, layout) => {
    await new Promise(resolve => setTimeout(resolve, RENDER_DURATION));
    return renderPdf(html, layout);
  });
  await chooseItemAction('Export PDF');
  return services;
}

it('shares a PDF that lists two selected items and their fields', async () => {
  const context = await createTestContext();
  const category = await insertCategory(context, 'Things', [
    buildField('Price', 'amount'),
    buildField('Room', 'text'),
  ]);
  await insertItem(context, category, { Title: 'Kettle', Price: 30, Room: 'Kitchen' });
  await insertItem(context, category, { Title: 'Lamp', Price: 12.5, Room: 'Study' });
  const { services } = await renderApp(context);
  await longPressButton('Kettle');
  await pressButton('Lamp');

  await pressButton('Export PDF');

  expect(services.shareSheet.sharedFiles).toMatchObject([
    { name: '2 items - Things.pdf', mimeType: 'application/pdf' },
  ]);
  expect(getPdfText(context)).toContain(
    '1 Kettle Things Price $30.00 Room Kitchen 2 Lamp Things Price $12.50 Room Study',
  );
});

it.each([
  ['Export PDF', 'Kettle.pdf'],
  ['Export history PDF', 'History - Kettle.pdf'],
])('shares from the item menu with %s', async (action, name) => {
  const { services } = await renderItemDetail([], {});

  await chooseItemAction(action);

  expect(services.shareSheet.sharedFiles).toMatchObject([{ name }]);
});

it('shares the statistics of the period on screen', async () => {
  const { services } = await renderApp(await createListContext(['Kettle']));
  await openTab('Statistics');
  await pressButton('Previous period');

  await pressButton('Export PDF');

  expect(services.shareSheet.sharedFiles).toMatchObject([
    { name: 'Statistics - December 2026.pdf' },
  ]);
});

it('keeps the selection and shows no error after the share sheet is dismissed', async () => {
  await renderApp(await createListContext(['Kettle']));
  await longPressButton('Kettle');

  await pressButton('Export PDF');

  expect(screen.getByText('1 selected')).toBeOnTheScreen();
  expect(screen.queryByText('Something went wrong')).not.toBeOnTheScreen();
});

it('names the limit when 501 items are selected', async () => {
  await renderApp(await createListContext(buildNumberedTitles(501)));
  await longPressButton('Item 0');
  await pressButton('All');

  await pressButton('Export PDF');

  expect(screen.getByText(/^One PDF can hold up to 500 items/)).toBeOnTheScreen();
});

it('explains low storage', async () => {
  const { services } = await renderItemDetail([], {});
  services.fileSystem.setFreeSpace(0);

  await chooseItemAction('Export PDF');

  expect(screen.getByText(/^There isn’t enough storage/)).toBeOnTheScreen();
});

it('shows progress until the PDF is ready', async () => {
  await startSlowExport();
  const progressLabel = screen.getByText('Creating PDF…');

  await advanceTimers(RENDER_DURATION);

  expect(progressLabel).not.toBeOnTheScreen();
});

it('shares nothing after Cancel', async () => {
  const services = await startSlowExport();

  await pressButton('Cancel');
  await advanceTimers(RENDER_DURATION);
  await flushUpdates();

  expect(services.shareSheet.sharedFiles).toEqual([]);
});
