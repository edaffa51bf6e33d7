const names = new Intl.Collator('en', { numeric: true });

// Van 2 comes before Van 10.
export const byName = (a, b) => names.compare(a.name, b.name);
