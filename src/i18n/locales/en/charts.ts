export const charts = {
  noData: 'No data',
  untagged: 'No tag',
  descriptions: {
    bar: '{{label}}, bar chart. {{values}}',
    line: '{{label}}, line chart. {{values}}',
  },
  summary:
    '{{valueCount, number}} values. First, {{first}}. Last, {{last}}. Highest, {{highest}}. Lowest, {{lowest}}.',
};
