import { Buffer } from 'node:buffer';

import { parseText } from '../../../../test/csv/csvSteps';
import { parseTable } from './parseTable';

function listColumns({ columns }) {
  return columns.map(({ label, cells }) => [label, ...cells]);
}

it.each([
  ['commas', 'Name,Size,Room\nPan,"1,5",A\nPot,"2,5",B'],
  ['semicolons', 'Name;Size;Room\nPan;1,5;A\nPot;2,5;B'],
  ['tabs', 'Name\tSize\tRoom\nPan\t1,5\tA\nPot\t2,5\tB'],
  ['a byte order mark and CRLF', '\ufeff"Name";Size;Room\r\nPan;1,5;"A"\r\nPot;2,5;B\r\n'],
  ['CR', 'Name;Size;Room\rPan;1,5;A\rPot;2,5;B'],
  ['mixed line endings', 'Name;Size;Room\r\nPan;1,5;A\nPot;2,5;B\r\n'],
  ['a sep= line', 'sep=;\r\nName;Size;Room\nPan;1,5;A\nPot;2,5;B'],
  ['spaces before quotes', 'Name, Size, Room\nPan, "1,5", A\nPot, "2,5", "B" '],
  ['a code fence', '```csv\nName;Size;Room\nPan;1,5;A\nPot;2,5;B\n```\n'],
  ['a title', 'Kitchen, 2027;;\n;;\nName;Size;Room\nPan;1,5;A\nPot;2,5;B'],
  ['metadata', 'Kitchen\nExported;2027-01-09\nName;Size;Room\nPan;1,5;A\nPot;2,5;B'],
  ['empty rows', '\nName;Size;Room\n\nPan;1,5;A\n ;;\nPot;2,5;B\n\n'],
  ['empty columns', ';Name;;Size;Room;\n;Pan;;1,5;A;\n;Pot;;2,5;B;'],
  ['text literals', 'Name;Size;Room\n="Pan";"=""1,5""";A\nPot;2,5;B'],
  ['a row of totals', 'Name;Size;Room\nPan;1,5;A\nPot;2,5;B\nTotal;4;'],
])('reads a file with %s', (_description, text) => {
  expect(listColumns(parseText(text))).toEqual([
    ['Name', 'Pan', 'Pot'],
    ['Size', '1,5', '2,5'],
    ['Room', 'A', 'B'],
  ]);
});

it.each([
  ['Shift_JIS', '410a93fa9574', '日付'],
  ['CP949', '410ab2c9c0d9', '꽃잎'],
  ['Windows-1252', '410a80e9', '€é'],
  ['UTF-16', 'fffe41000a004230', 'あ'],
  ['UTF-16', 'feff0041000a3042', 'あ'],
])('decodes %s bytes %s', (encoding, hex, expected) => {
  const table = parseTable(new Uint8Array(Buffer.from(hex, 'hex')), { encoding }, String);

  expect(listColumns(table)).toEqual([['A', expected]]);
});

it('ignores delimiters inside quotes when it detects the delimiter', () => {
  expect(parseText('Name,Code\nLoop,"a;\nb;\nc;\nd;"').format.delimiterName).toBe('comma');
});

it('numbers rows as a spreadsheet does', () => {
  expect(parseText('Name,Note\nPan,"two\nlines"\n\nPot,').rowNumbers).toEqual([2, 4]);
});

it('uses the chosen header row', () => {
  expect(listColumns(parseText('Kitchen\nName\nPan', { headerIndex: 1 }))).toEqual([
    ['Name', 'Pan'],
  ]);
});

it('labels blank and duplicate headers', () => {
  const { columns } = parseText('Name,,Note,note\nPan,1,a,b');

  expect(columns.map(column => column.label)).toEqual(['Name', 'Column B', 'Note', 'note (2)']);
});

it('pads a short row', () => {
  expect(parseText('Name,Room\nPan\nPot,B').columns[1].cells).toEqual(['', 'B']);
});

it('reports a cell past the last column', () => {
  expect([...parseText('Name,Room\nPan,large,A\nPot,B').extraCells]).toEqual([[0, 'A']]);
});

it('adds a column that most rows have but the header lacks', () => {
  expect(listColumns(parseText('Name,Size\nPan,1,A\nPot,2,B'))[2]).toEqual(['Column C', 'A', 'B']);
});

it('keeps a last row named Total that is not a sum', () => {
  expect(parseText('Station,Price\nNorth,40\nSouth,50\nTotal,45').rowNumbers).toEqual([2, 3, 4]);
});

it('accepts 50,000 rows', () => {
  expect(parseText(`Name${'\nPan'.repeat(50_000)}`).rowNumbers).toHaveLength(50_000);
});

it.each([
  ['only a header', 'Name,Room\n', 'csvNoRows'],
  ['50,001 rows', `Name${'\nPan'.repeat(50_001)}`, 'csvTooManyRows'],
  ['201 columns', `${'a,'.repeat(201)}\n1,2`, 'csvTooManyColumns'],
  ['an unclosed quote', 'Name,Room\nPan,A\n"Pot,B\nWok,C', 'csvUnbalancedQuote {"rowNumber":3}'],
])('refuses a file with %s', (_description, text, expected) => {
  expect(() => parseText(text)).toThrow(expected);
});
