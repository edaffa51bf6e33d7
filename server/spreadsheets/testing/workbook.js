import { strToU8, zipSync } from 'fflate';

const RELATION =
  'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
const FORMATS = ['General', 'yyyy-mm-dd hh:mm', '00000', '00000\\ 000000'];

// Cells that a spreadsheet stores as a number with a format, or as an error.
const styled = style => value => ({ attributes: `s="${style}"`, value });
export const dateCell = styled(1);
export const zipCell = styled(2);
export const phoneCell = styled(3);
export const errorCell = value => ({ attributes: 't="e"', value });

const lettersOf = at =>
  (at < 26 ? '' : lettersOf(Math.floor(at / 26) - 1)) +
  String.fromCharCode(65 + (at % 26));

const cellXml = (cell, place) => {
  if (typeof cell === 'string') {
    const text = cell.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
    return `<c r="${place}" t="inlineStr"><is><t>${text}</t></is></c>`;
  }
  const { attributes = '', value = cell } = cell;
  return `<c r="${place}" ${attributes}><v>${value}</v></c>`;
};

// Rows and cells may be sparse arrays, or objects by index.
const sheetXml = rows =>
  `<worksheet><sheetData>${Object.entries(rows)
    .map(([index, cells]) => {
      const line = Number(index) + 1;
      return `<row r="${line}">${Object.entries(cells)
        .map(([at, cell]) => cellXml(cell, lettersOf(Number(at)) + line))
        .join('')}</row>`;
    })
    .join('')}</sheetData></worksheet>`;

// The bytes of an xlsx file, from { sheetName: rows }.
export const workbook = (sheets, { date1904 = 'false', hidden = [] } = {}) => {
  const each = (items, xmlOf) => items.map(xmlOf).join('');
  const names = Object.keys(sheets);
  const parts = {
    'xl/workbook.xml': `<workbook xmlns:r="${RELATION}"><workbookPr date1904="${date1904}"/><sheets>${each(
      names,
      (name, at) =>
        `<sheet name="${name}" sheetId="${at + 1}" state="${hidden.includes(name) ? 'hidden' : 'visible'}" r:id="s${at}"/>`,
    )}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${each(
      names,
      (_, at) =>
        `<Relationship Id="s${at}" Type="${RELATION}/worksheet" Target="worksheets/sheet${at}.xml"/>`,
    )}</Relationships>`,
    'xl/styles.xml': `<styleSheet><numFmts>${each(
      FORMATS,
      (format, at) => `<numFmt numFmtId="${164 + at}" formatCode="${format}"/>`,
    )}</numFmts><cellXfs>${each(
      FORMATS,
      (_, at) => `<xf numFmtId="${164 + at}"/>`,
    )}</cellXfs></styleSheet>`,
  };
  names.forEach((name, at) => {
    parts[`xl/worksheets/sheet${at}.xml`] = sheetXml(sheets[name]);
  });
  const files = Object.entries(parts).map(([path, xml]) => [
    path,
    strToU8(xml),
  ]);
  return Buffer.from(zipSync(Object.fromEntries(files), { level: 1 }));
};
