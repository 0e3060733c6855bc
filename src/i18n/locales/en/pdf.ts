export const pdf = {
  export: 'Export PDF',
  creating: 'Creating PDF…',
  exportedOn: 'Exported {{day}}',
  addedOn: 'Added {{day}}',
  selectionTitle_one: '{{count, number}} item',
  selectionTitle_other: '{{count, number}} items',
  details: 'Details',
  items: 'Items',
  field: 'Field',
  totalsRules:
    'Sums of the amounts shown below, except fields that are left out of totals. Nothing is converted.',
  coversOnly:
    'There are more than {{max, number}} photos, so this PDF shows one small cover photo per item.',
};
