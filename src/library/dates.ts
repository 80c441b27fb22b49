const MONTHS = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');

/** `7 Jan 2027 19:05`, in local time. */
export function formatDateAndTime(date: Date): string {
  const clock = date.toTimeString().slice(0, 'hh:mm'.length);
  return `${dayAndMonth(date)} ${date.getFullYear()} ${clock}`;
}

/** `today`, `yesterday`, `3 Jan`, or `28 Dec 2026` in another year. */
export function formatDay(date: Date, now: Date): string {
  const yesterday = new Date(
    now.getFullYear(),
    now.getMonth(),
    now.getDate() - 1,
  );
  if (date.toDateString() === now.toDateString()) {
    return 'today';
  }
  if (date.toDateString() === yesterday.toDateString()) {
    return 'yesterday';
  }
  return date.getFullYear() === now.getFullYear()
    ? dayAndMonth(date)
    : `${dayAndMonth(date)} ${date.getFullYear()}`;
}

function dayAndMonth(date: Date): string {
  return `${date.getDate()} ${MONTHS[date.getMonth()]}`;
}
