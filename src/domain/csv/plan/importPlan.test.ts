import { buildCategory, buildField } from '../../../../test/builders';
import { buildColumnText, parseText, planText } from '../../../../test/csv/csvSteps';
import { buildTargetCategory } from './buildTargetCategory';
import { checkPlan } from './checkPlan';
import { assignField } from './importPlan';
import { findMatchingCategory, suggestCategoryIcon, suggestCategoryName } from './suggestCategory';

async function planFields(text, category) {
  return buildTargetCategory(await planText(text, category)).fields;
}

function listLabels(fields) {
  return fields.map(field => field.label);
}

describe('a new category', () => {
  it.each([
    ['Pages', ['352', '70'], 'number', { unit: '' }],
    ['Weight (kg)', ['1.5', 'n/a'], 'number', { unit: 'kg' }],
    ['수량', ['3개', '12개'], 'number', { unit: '개' }],
    ['Size', ['500 g', '1 kg'], 'text', {}],
    ['Price', ['12.50', '3'], 'amount', { currency: null }],
    ['Price', ['12.50', '-3'], 'number', {}],
    ['Price', ['12.50', '3.499'], 'number', {}],
    ['Resale', ['€12', '€3'], 'amount', { currency: 'EUR' }],
    ['価格（円）', ['980'], 'amount', { currency: 'JPY' }],
    ['Bought', ['2026-11-01'], 'date', { isStatisticsDate: true }],
    ['Published', ['1 Nov 1965'], 'date', { isStatisticsDate: false }],
    ['구매일', ['20261101'], 'date', {}],
    ['Warranty miles', ['36000'], 'number', {}],
    ['Cost per year', ['120'], 'amount', {}],
    ['금액(만원)', ['35'], 'number', { unit: '만원' }],
    ['Status', ['done', 'done', 'done', 'pending'], 'text', {}],
    ['Remarks', ['checked'], 'text', {}],
    ['Price', ['1.5', '2', '3', '#DIV/0!'], 'amount', {}],
    ['賞味期限', ['2027/3/1'], 'alertDate', {}],
    ['Read', ['yes', 'no'], 'checkbox', {}],
    ['Copies', ['1', '0'], 'number', {}],
    ['Shop', ['https://example.com'], 'url', {}],
    ['Contact', ['shop@example.com'], 'email', {}],
    ['Contact', ['010-5550-0100'], 'phone', {}],
    ['Tags', ['camping, gear'], 'tags', {}],
    ['분류', ['식비', '교통'], 'tags', {}],
    ['Category', ['Food, drink', 'Rent'], 'text', {}],
    ['Locker', ['123', '08123'], 'text', {}],
    ['Year', ['1965'], 'text', {}],
    [
      'Room',
      ['Den', 'Hall', 'Den', 'Den', 'Hall', 'den'],
      'dropdown',
      { choices: ['Den', 'Hall'] },
    ],
    ['Notes', ['', ''], 'text', {}],
  ])('makes %s with %j a %s field', async (header, cells, type, options) => {
    const [, field] = await planFields(buildColumnText(header, cells));

    expect(field).toMatchObject({ type, options });
  });

  it.each([
    ['Title', 'Id,Author,Title\n1,Soseki,Kokoro\n2,Herbert,Dune'],
    ['품명', '번호,위치,품명\n1,주방,냄비\n2,거실,램프'],
    ['Plant', 'Date,SKU,Plant\n2027-01-01,A-1,Fern\n2027-01-02,A-2,Ivy'],
    ['Shop', 'Memo,Shop\n,Market\nsale,Bakery'],
  ])('takes %s as the title', async (expected, text) => {
    expect((await planFields(text))[0].label).toBe(expected);
  });

  it('shows a description and a figure on cards', async () => {
    const fields = await planFields(
      'Title,ISBN,Notes,Author,Pages,Price\nDune,0441,,Herbert,412,9',
    );

    expect(listLabels(fields.filter(field => field.isShownOnCard))).toEqual(['Author', 'Price']);
  });

  it('shows the date on cards when titles repeat', async () => {
    const fields = await planFields(`Name,Shop,Date,Price${'\nLunch,Deli,2026-11-01,9'.repeat(3)}`);

    expect(listLabels(fields.filter(field => field.isShownOnCard))).toEqual(['Date', 'Price']);
  });

  it('counts only the first amount in totals', async () => {
    const [, ...fields] = await planFields('Name,Price,Balance\nPan,20,980');

    expect(fields.map(field => field.options.isInTotals)).toEqual([true, false]);
  });

  it('keeps the former title column as a field', async () => {
    const plan = await planText('Name,Room\nPan,Kitchen');

    const editedPlan = await checkPlan(
      assignField(plan, plan.table.columns[1], plan.baseCategory.fields[0]),
    );

    expect(listLabels(buildTargetCategory(editedPlan).fields)).toEqual(['Room', 'Name']);
  });

  it('leaves out the columns past the field limit', async () => {
    expect(await planFields(`${'a,'.repeat(120)}\n${'b,'.repeat(120)}`)).toHaveLength(100);
  });

  it.each([
    ['home_inventory.csv', 'Home inventory'],
    ['Food 2027-01-09 (1).csv', 'Food'],
    ['My Library - Sheet1.csv', 'My Library'],
    ['가계부 - 시트1 (2).csv', '가계부'],
    ['Budget - March.csv', 'Budget - March'],
    ['books.csv', 'Books (2)'],
  ])('is named after %s as %s', (fileName, expected) => {
    expect(suggestCategoryName(fileName, [buildCategory('Books')])).toBe(expected);
  });

  it.each([
    ['book-open-page-variant', 'Title,ISBN\nDune,0441'],
    ['wallet', '내역,결제수단\n점심,현금'],
    [undefined, 'Name,Room\nPan,Kitchen'],
  ])('suggests the icon %s for %j', (expected, text) => {
    expect(suggestCategoryIcon(parseText(text).columns)).toBe(expected);
  });
});

describe('a stored category', () => {
  const gear = buildCategory('Gear', [
    buildField('Unit price', 'amount'),
    buildField('Weight', 'number', { options: { unit: 'kg' } }),
    buildField('State', 'dropdown', { options: { choices: ['New'] } }),
  ]);

  it.each([
    ['UNIT_PRICE', 'Unit price'],
    ['Unit price (EUR)', 'Unit price'],
    ['weight（kg）', 'Weight'],
  ])('maps the header %s to %s', async (header, label) => {
    const plan = await planText(buildColumnText(header, ['1']), gear);

    expect(plan.mappings[1].field).toBe(gear.fields.find(field => field.label === label));
  });

  it('adds a column in another unit as a new field', async () => {
    const fields = await planFields(buildColumnText('Weight (lb)', ['1']), gear);

    expect(fields.at(-1)).toMatchObject({ label: 'Weight (2)', options: { unit: 'lb' } });
  });

  it('adds only the choices that are new in any case', async () => {
    const fields = await planFields(buildColumnText('State', ['NEW', 'Used', 'used']), gear);

    expect(fields.at(-1).options.choices).toEqual(['New', 'Used']);
  });

  it.each([
    ['Gear 2027-01-09.csv', 'Title,Color\nTent,red', gear],
    ['Sheet1.csv', 'Name,Unit price,Weight,State\nTent,1,2,New', gear],
    ['Sheet1.csv', 'Title,Author,State\nDune,Herbert,New', undefined],
  ])('is suggested or not for %s with %j', (fileName, text, expected) => {
    expect(findMatchingCategory(fileName, parseText(text).columns, [gear])).toBe(expected);
  });
});
