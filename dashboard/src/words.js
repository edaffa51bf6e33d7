export const countOf = (count, noun) =>
  `${count.toLocaleString('en')} ${noun}${count === 1 ? '' : 's'}`;

export const byName = (a, b) => a.name.localeCompare(b.name);
