import { createTestContext } from '../../../../test/createTestContext';
import { getPageLayout } from '../pageLayout';
import { writePdfFile } from './writePdfFile';

const TEMPORARY_PATH = '/sandbox/cache/output.pdf';

let context;
let fileSystem;
let renderPdf;

beforeEach(async () => {
  context = await createTestContext();
  fileSystem = context.services.fileSystem;
  renderPdf = jest.spyOn(context.services.pdfRenderer, 'renderPdf');
  jest.useFakeTimers();
});

afterEach(async () => {
  // The timeout releases the mutex if a test leaves a call unfinished.
  await jest.runAllTimersAsync();
  jest.useRealTimers();
});

/** Resolves with 'written', or with the code of the error. */
function writeReport(task = {}) {
  const request = { name: 'Report', source: '<p>Report</p>', layout: getPageLayout('US'), task };
  return writePdfFile(context, request).then(
    () => 'written',
    error => error.code,
  );
}

/** Starts a call whose rendering lasts until `finishRendering` is called. */
async function startSlowReport() {
  const controller = new AbortController();
  let resolveRendering;
  renderPdf.mockReturnValueOnce(new Promise(resolve => (resolveRendering = resolve)));
  const result = writeReport({ signal: controller.signal });
  await jest.advanceTimersByTimeAsync(0);

  async function finishRendering() {
    fileSystem.addFile(TEMPORARY_PATH, '%PDF');
    resolveRendering(TEMPORARY_PATH);
    await jest.advanceTimersByTimeAsync(0);
  }
  return { result, controller, finishRendering };
}

it('times out after 30 seconds', async () => {
  const { result } = await startSlowReport();

  await jest.advanceTimersByTimeAsync(30_000);

  expect(await result).toBe('pdfTimeout');
});

it('renders again after a call that never settles', async () => {
  await startSlowReport();
  await jest.advanceTimersByTimeAsync(30_000);

  expect(await writeReport()).toBe('written');
});

it('removes output that arrives after the timeout', async () => {
  const { finishRendering } = await startSlowReport();
  await jest.advanceTimersByTimeAsync(30_000);

  await finishRendering();

  expect(fileSystem.listFiles('/sandbox/cache')).toEqual([]);
});

it('cancels without waiting for the renderer', async () => {
  const { result, controller } = await startSlowReport();

  controller.abort();

  expect(await result).toBe('cancelled');
});

it('removes output that arrives after cancellation', async () => {
  const { controller, finishRendering } = await startSlowReport();
  controller.abort();

  await finishRendering();

  expect(fileSystem.listFiles('/sandbox/cache')).toEqual([]);
});

it('starts the next call only after a cancelled one has finished', async () => {
  const { controller, finishRendering } = await startSlowReport();
  controller.abort();

  const nextResult = writeReport();
  await jest.advanceTimersByTimeAsync(1000);
  const callCountWhileRendering = renderPdf.mock.calls.length;
  await finishRendering();

  expect(callCountWhileRendering).toBe(1);
  expect(await nextResult).toBe('written');
});

it('reports a rejection of the renderer', async () => {
  renderPdf.mockRejectedValueOnce(new Error('WebView crashed'));

  expect(await writeReport()).toBe('pdfFailed');
});

it('rejects a missing output file', async () => {
  renderPdf.mockResolvedValueOnce(TEMPORARY_PATH);

  expect(await writeReport()).toBe('pdfFailed');
});

it('rejects an empty output file', async () => {
  fileSystem.addFile(TEMPORARY_PATH, '');
  renderPdf.mockResolvedValueOnce(TEMPORARY_PATH);

  expect(await writeReport()).toBe('pdfFailed');
});

it('does not render when storage is low', async () => {
  fileSystem.setFreeSpace(1024);

  expect(await writeReport()).toBe('storageFull');
  expect(renderPdf).not.toHaveBeenCalled();
});

it('reports storage that fills up during rendering', async () => {
  renderPdf.mockImplementationOnce(async () => {
    fileSystem.setFreeSpace(0);
    return TEMPORARY_PATH;
  });

  expect(await writeReport()).toBe('storageFull');
});
