import { fireEvent, screen } from '@testing-library/react-native';

import { renderComponent } from '../../../test/renderComponent';
import { buildSeries } from '../../../test/seriesBuilders';
import { Chart } from './Chart';

// The drawing is hidden from screen readers, which get the text alternative.
const HIDDEN = { includeHiddenElements: true };
const series = buildSeries('month', [67.9, 68.4, null]);

function dispatchTouch(eventName: string, locationX: number) {
  fireEvent(screen.getByRole('img'), eventName, { nativeEvent: { locationX } });
}

function tapChart(locationX: number) {
  dispatchTouch('responderGrant', locationX);
  dispatchTouch('responderRelease', locationX);
}

async function renderChart(type: 'bar' | 'line' = 'line') {
  await renderComponent(<Chart type={type} series={series} label="Weight" />);
  fireEvent(screen.getByRole('img'), 'layout', { nativeEvent: { layout: { width: 300 } } });
}

describe('Chart', () => {
  it.each(['bar', 'line'] as const)(
    'shows the value nearest to a tap on a %s chart',
    async type => {
      await renderChart(type);

      tapChart(140);

      expect(screen.getByText('68.4 kg', HIDDEN)).toBeOnTheScreen();
      expect(screen.getByText('February 2026', HIDDEN)).toBeOnTheScreen();
    },
  );

  it('hides the value at a second tap', async () => {
    await renderChart();

    tapChart(140);
    tapChart(140);

    expect(screen.queryByText('68.4 kg', HIDDEN)).toBeNull();
  });

  it('follows a horizontal drag', async () => {
    await renderChart();

    dispatchTouch('responderGrant', 140);
    dispatchTouch('responderMove', 10);

    expect(screen.getByText('67.9 kg', HIDDEN)).toBeOnTheScreen();
  });

  it('selects a thin bar rather than the empty days around it', async () => {
    const sparseSeries = buildSeries('day', [7, ...Array(364).fill(0)]);
    await renderComponent(<Chart type="bar" series={sparseSeries} label="Weight" />);

    tapChart(9);

    expect(screen.getByText('7 kg', HIDDEN)).toBeOnTheScreen();
  });

  it('says that a gap has no data', async () => {
    await renderChart();

    tapChart(260);

    expect(screen.getByText('No data', HIDDEN)).toBeOnTheScreen();
  });

  it('says that a series without points has no data', async () => {
    await renderComponent(<Chart type="bar" series={buildSeries('day', [])} label="Weight" />);

    expect(screen.getByText('No data', HIDDEN)).toBeOnTheScreen();
  });
});
