export const countOf = (count, noun) =>
  `${count.toLocaleString('en')} ${noun}${count === 1 ? '' : 's'}`;

export const byName = (a, b) => a.name.localeCompare(b.name);

// Searches ignore case, accents, spacing and the punctuation of phone numbers.
export const searchable = text =>
  text
    .normalize('NFKD')
    .replace(/[\p{M}\p{Cf}\p{Pd}\s()]/gu, '')
    .toLowerCase();
