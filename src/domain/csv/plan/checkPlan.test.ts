import { buildAmount, buildCategory, buildField } from '../../../../test/builders';
import { buildColumnText, planText } from '../../../../test/csv/csvSteps';
import { checkPlan } from './checkPlan';
import { assignField, chooseNotation } from './importPlan';
import { canImport, findMissingField, listRowProblems } from './problems';

function planColumn(type, cells) {
  return planText(
    buildColumnText('Value', cells),
    buildCategory('Gear', [buildField('Value', type)]),
  );
}

function listProblems(plan) {
  return plan.problemRowIndexes
    .flatMap(rowIndex => listRowProblems(plan, rowIndex))
    .map(({ rowNumber, column, issue }) => [rowNumber, column?.label, issue.code]);
}

it.each([
  ['date', ['05/05/2027', '01/02/2027'], '01/02/2027'],
  ['date', ['31/01/2027', '01/31/2027', '01/02/2027'], '01/02/2027'],
  ['date', ['27.01.15'], '27.01.15'],
  ['number', ['12', '1.234'], '1.234'],
  ['amount', ['3.499'], '3.499'],
  ['checkbox', ['x', ''], 'x'],
])('asks about a %s column with %j', async (type, cells, expected) => {
  const plan = await planColumn(type, cells);

  expect(plan.checks[1].detection.ambiguity.text).toBe(expected);
  expect(canImport(plan, true)).toBe(false);
});

it.each([
  ['date', ['01/02/2027', '31/01/2027'], { day: '2027-02-01' }],
  ['date', ['01/02/2027', '01/31/2027'], { day: '2027-01-02' }],
  ['number', ['1.234', '2,5'], { scaled: 1_234_000_000 }],
  ['number', ['1.234', '2.5'], { scaled: 1_234_000 }],
  ['number', ['2,5', '1.5'], { scaled: 2_500_000 }],
  ['amount', ['$1,200'], { scaled: 120_000 }],
  ['amount', ['4,500원'], { scaled: 450_000 }],
  ['checkbox', ['X', 'O'], { isOn: false }],
])('reads a %s column with %j without asking', async (type, cells, expected) => {
  const { checks } = await planColumn(type, cells);

  expect(checks[1].detection.ambiguity).toBeUndefined();
  expect(checks[1].readCell(0).value).toMatchObject(expected);
});

it('preselects the notation that another column proves', async () => {
  const { checks } = await planText('Name,Bought,Sold\nPan,01/02/2027,31/03/2027');

  expect(checks[1]).toMatchObject({
    answer: 'dayFirst',
    detection: { ambiguity: { text: '01/02/2027' } },
  });
});

it('applies one answer to the other ambiguous columns', async () => {
  const plan = await planText('Name,Bought,Sold\nPan,01/02/2027,03/04/2027');

  const { checks } = await checkPlan(
    chooseNotation(plan, plan.table.columns[1], 'monthFirst'),
    plan.checks,
  );

  expect(checks.slice(1).map(check => check.readCell(0).value.day)).toEqual([
    '2027-01-02',
    '2027-03-04',
  ]);
});

it('takes each amount’s currency from a Currency column', async () => {
  const { checks } = await planText('Name,Price,Currency\nPan,20,EUR');

  expect(checks[1].readCell(0).value).toEqual(buildAmount(20, 'EUR'));
});

it.each([
  ['email', ['abc'], 'invalidEmail'],
  ['url', ['ftp://example.com'], 'invalidUrl'],
  ['phone', ['12'], 'invalidPhone'],
  ['amount', ['-1'], 'negativeAmount'],
  ['amount', ['3.499', '2.50'], 'tooManyDecimals'],
])('applies the Item Editor’s rule to a %s column with %j', async (type, cells, code) => {
  expect(listProblems(await planColumn(type, cells))).toEqual([[2, 'Value', code]]);
});

it('lists problems by row and column', async () => {
  const plan = await planText(
    `Title,Room\n,A\n\n${'x'.repeat(121)},B\nPan,large,C\nPot,D`,
    buildCategory('Gear'),
  );

  expect(listProblems(plan)).toEqual([
    [2, 'Title', 'required'],
    [4, 'Title', 'tooLong'],
    [5, undefined, 'extraCells'],
  ]);
});

it('lists the 501st choice as a problem', async () => {
  const cells = Array.from({ length: 501 }, (_, index) => `Choice ${index}`);

  expect(listProblems(await planColumn('dropdown', cells))).toEqual([
    [502, 'Value', 'tooManyChoices'],
  ]);
});

it('names a required field that has no column', async () => {
  const category = buildCategory('Gear', [buildField('Price', 'amount', { isRequired: true })]);

  expect(findMissingField(await planText('Title\nPan', category)).label).toBe('Price');
});

it('blocks the import while a header is undecodable', async () => {
  expect(canImport(await planText('Name,Gr\ufffde\nPan,1'), true)).toBe(false);
});

it('does not read the unchanged columns again', async () => {
  const plan = await planText(buildColumnText('Size', Array(6000).fill('1')));
  const onProgress = jest.fn();

  await checkPlan(assignField(plan, plan.table.columns[1], null), plan.checks, { onProgress });

  expect(onProgress).not.toHaveBeenCalled();
});

it('can be cancelled while it checks a long table', async () => {
  const plan = await planText(buildColumnText('Size', Array(6000).fill('1')));

  await expect(checkPlan(plan, [], { signal: AbortSignal.abort() })).rejects.toThrow('cancelled');
});
