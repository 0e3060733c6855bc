import { setTimeZone } from './timeZone';

const NOON_UTC = Date.parse('2027-01-09T12:00:00Z');

describe('setTimeZone', () => {
  it('changes the local time of Date', () => {
    setTimeZone('Asia/Seoul');

    expect(new Date(NOON_UTC).getHours()).toBe(21);
  });

  it('changes the default time zone of Intl', () => {
    setTimeZone('Europe/Berlin');

    expect(new Intl.DateTimeFormat().resolvedOptions().timeZone).toBe('Europe/Berlin');
  });

  it('starts each test in UTC', () => {
    expect(new Date(NOON_UTC).getHours()).toBe(12);
  });

  it('rejects an unknown time zone', () => {
    expect(() => setTimeZone('Asia/Soul')).toThrow('Invalid time zone');
  });
});
