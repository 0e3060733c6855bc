export const format = {
  tomorrow: 'Tomorrow',
  yesterday: 'Yesterday',
  daysAhead: 'In {{count, number}} days',
  daysAgo: '{{count, number}} days ago',
  timeAm: '{{time}} AM',
  timePm: '{{time}} PM',
  dateTime: '{{day}}, {{time}}',
  range: '{{start}} – {{end}}',
  removedChoice: '{{choice}} (removed)',
};
