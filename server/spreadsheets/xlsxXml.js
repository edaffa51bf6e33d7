// Rewrites the few things in a sheet that read-excel-file would misread.

const ROW_NUMBER = /(<(?:\w+:)?(?:row|c)\s[^<>]*?\br="[A-Z]*)(\d+)/g;
const STYLED_NUMBER =
  /(<(?:\w+:)?c)(\s[^<>]*?\bs="(\d+)"[^<>/]*)(><(?:\w+:)?v>)(\d+)(?=<)/g;
const ERROR_TYPE = /(<(?:\w+:)?c\s[^<>]*?\bt=)"e"/g;

// The attributes of each element with that name, without their prefixes.
export const elementsOf = (xml, name) =>
  Array.from(
    xml.matchAll(new RegExp(`<(?:\\w+:)?${name}\\b[^<>]*`, 'g')),
    ([tag]) =>
      Object.fromEntries(
        Array.from(tag.matchAll(/\b(\w+)="([^"]*)"/g), found => found.slice(1)),
      ),
  );

// For each style, its format if that pads with zeros, as 00000 does.
export const zeroFormatsOf = styles => {
  const formats = new Map(
    elementsOf(styles, 'numFmt')
      .map(({ numFmtId, formatCode }) => [
        numFmtId,
        formatCode.replace(/\\|&quot;/g, ''),
      ])
      .filter(([, format]) => /^0[0# -]+$/.test(format)),
  );
  return elementsOf(styles.split('cellXfs')[1] ?? '', 'xf').map(style =>
    formats.get(style.numFmtId),
  );
};

const formatted = (number, format) => {
  const digits = [...number];
  const filled = [...format]
    .reverse()
    .map(mark => ('0#'.includes(mark) ? (digits.pop() ?? '0') : mark));
  return digits.join('') + filled.reverse().join('');
};

// Gives the new `xml`, and in `lines` the number that each row had.
export const prepareSheet = (original, zeroFormats) => {
  const lines = [];
  const xml = original
    // The library fills gaps, so one stray cell could make a million rows.
    .replace(ROW_NUMBER, (_, start, line) => {
      if (lines.at(-1) !== Number(line)) {
        lines.push(Number(line));
      }
      return start + lines.length;
    })
    // It drops the zeros that a format puts before a postcode or phone number.
    .replace(STYLED_NUMBER, (cell, tag, attributes, style, open, number) =>
      zeroFormats[style] && !/\bt="(?!n")/.test(attributes)
        ? `${tag} t="str"${attributes.replace(' t="n"', '')}${open}${formatted(number, zeroFormats[style])}`
        : cell,
    )
    // It reads an error, such as #N/A, as an empty cell.
    .replace(ERROR_TYPE, '$1"str"');
  return { xml, lines };
};
