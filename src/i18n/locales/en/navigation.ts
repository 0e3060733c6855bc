export const navigation = {
  appName: 'Keepist',
  tabs: {
    Home: 'Home',
    Categories: 'Categories',
    Search: 'Search',
    Statistics: 'Statistics',
    Settings: 'Settings',
  },
};
