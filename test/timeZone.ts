/** Defined by test/setup/environment.js. */
declare function setProcessTimeZone(timeZone: string): void;

/** Sets the IANA time zone of `Date` and of new `Intl` formatters until the current test ends. */
export function setTimeZone(timeZone: string): void {
  // The constructor throws for an unknown timeZone, which Node would silently treat as UTC.
  new Intl.DateTimeFormat('en', { timeZone });
  setProcessTimeZone(timeZone);
}
