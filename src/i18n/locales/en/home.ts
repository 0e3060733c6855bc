export const home = {
  addItem: 'Add item',
  upcoming: 'Upcoming alerts',
  gallery: 'Photo gallery',
  welcome: {
    message: 'Create a category to start',
    createCategory: 'Create category',
    restoreBackup: 'Restore a backup',
    importCsv: 'Import a CSV file',
  },
  noItems: {
    title: 'No items yet.',
    message: 'Everything you add shows up here.',
    categoryMessage: 'Add the first one to this category.',
    action: 'Add an item',
  },
  noMatches: {
    title: 'Nothing here right now',
    message: 'Items show up here when they match this tab’s conditions.',
  },
  sort: {
    title: 'Sort',
    sortBy: 'Sort by',
    order: 'Order',
    current: 'Sort: {{description}}',
    keys: {
      updatedAt: 'Last updated',
      createdAt: 'Date added',
      title: 'Title',
      alertDate: 'Alert date',
    },
    recent: { updatedAt: 'Recently updated', createdAt: 'Recently added' },
    directions: {
      text: { asc: 'A to Z', desc: 'Z to A' },
      number: { asc: 'Lowest first', desc: 'Highest first' },
      day: { asc: 'Earliest first', desc: 'Latest first' },
      time: { asc: 'Oldest first', desc: 'Newest first' },
      choice: { asc: 'Listed order', desc: 'Reverse order' },
    },
  },
};
