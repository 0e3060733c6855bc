export const search = {
  inputLabel: 'Search items',
  categoryFilter: 'Filter by category',
  recent: 'Recently changed',
  resultCount_one: '{{count, number}} result',
  resultCount_other: '{{count, number}} results',
  saveAsTab: 'Save as tab',
  searchAllCategories: 'Search all categories',
  tooLong: 'This search is too long',
  noItemsTitle: 'Nothing to search yet',
  noItemsMessage: 'Once you add items, you can find them by title, note, tag or contact details.',
};
