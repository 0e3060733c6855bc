import { createTestServices } from '../../../test/fakes/createTestServices';
import { buildSeries } from '../../../test/seriesBuilders';
import { createLocalization } from '../../i18n/createLocalization';
import { describeChart } from './describeChart';

const localeInfo = createTestServices().deviceLocale.getLocaleInfo();
const localization = createLocalization({ language: 'en' }, localeInfo);

describe('describeChart', () => {
  it.each([
    ['line', 'month', [2, null, 0], 'Weight, line chart. January 2026: 2 kg; March 2026: 0 kg'],
    ['bar', 'year', [0, -3], 'Weight, bar chart. 2027: -3 kg'],
    ['bar', 'week', [1], 'Weight, bar chart. Jan 1 – Jan 3, 2026: 1 kg'],
    ['line', 'day', [], 'Weight, line chart. No data'],
  ] as const)('lists what a %s chart by %s draws', (type, unit, values, expected) => {
    const series = buildSeries(unit, values);

    expect(describeChart({ type, series, label: 'Weight' }, localization)).toBe(expected);
  });

  it('summarizes a long series', () => {
    const series = buildSeries('day', Object.assign(Array(365).fill(5), { 40: 9, 50: 1 }));

    expect(describeChart({ type: 'line', series, label: 'Weight' }, localization)).toBe(
      'Weight, line chart. 365 values. First, Jan 1, 2026: 5 kg. Last, Dec 31, 2026: 5 kg. ' +
        'Highest, Feb 10, 2026: 9 kg. Lowest, Feb 20, 2026: 1 kg.',
    );
  });
});
