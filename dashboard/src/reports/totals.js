const FIGURES = ['completed', 'problems', 'onlineMinutes'];

export const sumOf = rows => ({
  ...Object.fromEntries(
    FIGURES.map(name => [name, rows.reduce((sum, row) => sum + row[name], 0)]),
  ),
  marks: [...new Set(rows.flatMap(row => row.marks))],
});

// One row for each value of `field`, with the figures of its rows added up.
export const totalsBy = (rows, field) => {
  const groups = new Map(rows.map(row => [row[field], []]));
  rows.forEach(row => groups.get(row[field]).push(row));
  return [...groups.values()].map(group => ({ ...group[0], ...sumOf(group) }));
};

// Always in hours, however many: they are what is paid.
export const formatHours = minutes =>
  `${Math.floor(minutes / 60).toLocaleString()} h ${String(minutes % 60).padStart(2, '0')} min`;
