import { getLinkUrl } from './links';

it.each([
  ['phone', '+82 (10) 5550-0100', 'tel:+821055500100'],
  ['email', 'a?subject=b@example.com', 'mailto:a%3Fsubject%3Db@example.com'],
  ['url', 'https://example.com/a?b=c', 'https://example.com/a?b=c'],
])('links the %s value %j', (type, text, expected) => {
  expect(getLinkUrl({ type, text })).toBe(expected);
});
