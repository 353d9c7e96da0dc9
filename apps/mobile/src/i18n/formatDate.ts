// Dates follow the device's locale, whatever the language of the text.
const dateFormat = new Intl.DateTimeFormat(undefined, {
  day: 'numeric',
  month: 'short',
  year: 'numeric',
});

export function formatDate(isoTime: string): string {
  return dateFormat.format(new Date(isoTime));
}

export function formatWeekdayAndTime(isoTime: string): string {
  const options = { weekday: 'short', hour: 'numeric', minute: 'numeric' } as const;
  return new Date(isoTime).toLocaleString(undefined, options);
}
