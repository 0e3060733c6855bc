import fc from 'fast-check';

import { createTestServices } from '../../../test/fakes/createTestServices';
import { buildSeries } from '../../../test/seriesBuilders';
import type { ChartType } from '../../domain/customStatistic';
import type { Language } from '../../domain/settings';
import { COUNT_MEASURE } from '../../domain/statistics/measure';
import { buildTimeline, type Series } from '../../domain/statistics/series';
import { createLocalization } from '../../i18n/createLocalization';
import { computeChartLayout } from './chartLayout';

const WIDTH = 300;
const KRW = { kind: 'amount', currency: 'KRW' } as const;
const localeInfo = createTestServices().deviceLocale.getLocaleInfo();

function computeLayout(type: ChartType, series: Series, language: Language = 'en') {
  const options = { type, series, width: WIDTH, height: 160, fontSize: 11 };
  return computeChartLayout(options, createLocalization({ language }, localeInfo));
}

function listTexts(labels: { text: string }[]) {
  return labels.map(label => label.text);
}

describe('the value axis', () => {
  it.each([
    ['starts bars at 0', 'bar', [210, 390], ['0', '100', '200', '300', '400']],
    ['fits a line to a narrow range', 'line', [67.9, 69.1], ['67.5', '68', '68.5', '69', '69.5']],
    ['extends below 0', 'bar', [-12, 18], ['-20', '-10', '0', '10', '20']],
    ['surrounds a single value', 'line', [68.4], ['67', '68', '69', '70']],
    ['has only the baseline when every value is 0', 'bar', [0, 0], ['0']],
    ['has exact decimal ticks', 'line', [0.1, 0.4], ['0.1', '0.2', '0.3', '0.4']],
    [
      'spells out ticks that would abbreviate alike',
      'line',
      [123_451, 123_454],
      ['123,451', '123,452', '123,453', '123,454'],
    ],
    ['has no ticks without values', 'line', [null, null], []],
  ] as const)('%s', (_, type, values, expected) => {
    expect(listTexts(computeLayout(type, buildSeries('month', values)).yTicks)).toEqual(expected);
  });

  it.each([
    ['en', ['₩0', '₩2M', '₩4M', '₩6M']],
    ['ko', ['₩0', '₩200만', '₩400만', '₩600만']],
    ['ja', ['₩0', '₩200万', '₩400万', '₩600万']],
  ] as const)('abbreviates millions of won in %s', (language, expected) => {
    const layout = computeLayout('bar', buildSeries('month', [4_500_000], KRW), language);

    expect(listTexts(layout.yTicks)).toEqual(expected);
  });

  it('writes a step below one dollar in cents', () => {
    const layout = computeLayout(
      'bar',
      buildSeries('month', [1.4], { kind: 'amount', currency: 'USD' }),
    );

    expect(listTexts(layout.yTicks)).toEqual(['$0.00', '$0.50', '$1.00', '$1.50']);
  });

  it('has no tick between two counts', () => {
    const layout = computeLayout('bar', buildSeries('month', [1, 2], COUNT_MEASURE));

    expect(listTexts(layout.yTicks)).toEqual(['0', '1', '2']);
  });
});

describe('the horizontal axis', () => {
  it.each([
    ['day', 7, 'en', 'Thu|Fri|Sat|Sun|Mon|Tue|Wed'],
    ['day', 31, 'en', 'Jan 1|Jan 8|Jan 15|Jan 22|Jan 29'],
    ['day', 31, 'ja', '1月1日|1月8日|1月15日|1月22日|1月29日'],
    ['day', 365, 'en', 'Jan|Mar|May|Jul|Sep|Nov'],
    ['month', 3, 'en', 'Jan|Feb|Mar'],
    ['month', 12, 'en', 'J|F|M|A|M|J|J|A|S|O|N|D'],
    ['month', 12, 'ko', '1월|3월|5월|7월|9월|11월'],
    ['month', 30, 'en', '2026|2027|2028'],
    ['year', 2, 'en', '2026|2027'],
  ] as const)('labels %s buckets, %i of them, in %s', (unit, count, language, expected) => {
    const layout = computeLayout('bar', buildSeries(unit, Array(count).fill(1)), language);

    expect(listTexts(layout.xLabels).join('|')).toBe(expected);
  });

  it('keeps the tick under the first bar when its label moves inward', () => {
    const { xLabels, marks } = computeLayout('bar', buildSeries('day', Array(31).fill(1)));

    expect(xLabels[0].x).toBeGreaterThan(marks[1].x);
    expect(xLabels[0].tickX).toBe(marks[0].x);
  });

  it('shortens tags to the width of their bars', () => {
    const points = ['tea', 'single origin light roast', null].map(tag => ({
      bucket: { unit: 'tag' as const, tag },
      value: 1n,
    }));

    const layout = computeLayout('bar', { measure: COUNT_MEASURE, points });

    expect(listTexts(layout.xLabels)).toEqual(['tea', 'single origin li…', 'No tag']);
  });

  it('spaces a timeline by the days between its values', () => {
    const values = ['2027-01-01', '2027-01-02', '2027-01-05'].map(day => ({ day, scaled: 1 }));

    const [first, second, third] = computeLayout('line', buildTimeline(KRW, values)).dots;

    expect((third.x - second.x) / (second.x - first.x)).toBeCloseTo(3);
  });

  it('spreads the values of one day', () => {
    const values = [1, 2, 3].map(scaled => ({ day: '2027-01-01', scaled }));

    const { dots } = computeLayout('line', buildTimeline(KRW, values));

    expect(new Set(dots.map(dot => dot.x)).size).toBe(3);
  });
});

describe('shapes', () => {
  it('breaks a line at a gap, but not at 0', () => {
    const { segments } = computeLayout('line', buildSeries('month', [1, 0, 2, null, 3]));

    expect(segments.map(segment => segment.length)).toEqual([3, 1]);
  });

  it('keeps the gaps between weekly values in a year of days', () => {
    const values = Array.from({ length: 364 }, (_, index) => (index % 7 === 0 ? 68 : null));

    expect(computeLayout('line', buildSeries('day', values)).segments).toHaveLength(52);
  });

  it('draws a line of zeros at the bottom of the plot', () => {
    const { dots, plotBottom } = computeLayout('line', buildSeries('month', [0, 0]));

    expect(dots.map(dot => dot.y)).toEqual([plotBottom, plotBottom]);
  });

  it('hangs a negative bar from the baseline', () => {
    const { bars, baselineY } = computeLayout('bar', buildSeries('month', [10, -10]));

    expect(bars.map(bar => bar.y)).toEqual([baselineY - bars[0].height, baselineY]);
  });

  it('keeps a tiny bar visible beside a huge one', () => {
    const { bars } = computeLayout('bar', buildSeries('month', [100, 9_000_000], KRW));

    expect(bars[0].height).toBe(2);
  });

  it.each(['bar', 'line'] as const)('keeps both extremes of a downsampled %s chart', type => {
    const values = Object.assign(Array(3650).fill(1), { 1000: 9, 1001: -4 });

    const { marks } = computeLayout(type, buildSeries('day', values));

    expect(marks.length).toBeLessThan(200);
    expect(marks.map(mark => mark.point.value)).toEqual(
      expect.arrayContaining([9_000_000n, -4_000_000n]),
    );
  });

  it('keeps every mark of any series inside the plot', () => {
    const valueArbitrary = fc.option(fc.double({ min: -1e14, max: 1e14, noNaN: true }));
    fc.assert(
      fc.property(
        fc.constantFrom('bar', 'line'),
        fc.constantFrom('week', 'month', 'year'),
        fc.array(valueArbitrary, { maxLength: 150, size: 'medium' }),
        (type, unit, values) => {
          const { marks, plotWidth, plotBottom } = computeLayout(type, buildSeries(unit, values));

          const outsideMarks = marks.filter(
            ({ x, y }) =>
              !(x >= 0 && x <= plotWidth && (y === null || (y >= 0 && y <= plotBottom))),
          );
          expect(outsideMarks).toEqual([]);
        },
      ),
    );
  });
});
