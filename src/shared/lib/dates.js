const TIME = { hour: 'numeric', minute: '2-digit' };
const DAY = { month: 'short', day: 'numeric' };

const formats = {
  today: new Intl.DateTimeFormat(undefined, TIME),
  thisYear: new Intl.DateTimeFormat(undefined, DAY),
  earlier: new Intl.DateTimeFormat(undefined, { ...DAY, year: 'numeric' }),
  exact: new Intl.DateTimeFormat(undefined, { ...DAY, year: 'numeric', ...TIME }),
};

/** The time for today, otherwise the day. */
export function shortWhen(moment) {
  const [date, now] = [new Date(moment), new Date()];
  if (date.toDateString() === now.toDateString()) return formats.today.format(date);
  return formats[date.getFullYear() === now.getFullYear() ? 'thisYear' : 'earlier'].format(date);
}

export const exactWhen = (moment) => formats.exact.format(new Date(moment));
