import { taskFaults } from '../../contract/adminTaskSchemas.js';
import { plainText } from '../../contract/plainText.js';

const NUMBER = String.raw`\d+(?:[.,]\d+)?`;
// A sign touches its number: the dash of "48.85 - 2.29" may only part the two.
const ANGLE = new RegExp(
  String.raw`^(?<before>[NSEW])? ?(?<sign>[+-])?(?<degrees>${NUMBER})` +
    String.raw`(?:(?: ?[°:] ?| )(?<minutes>${NUMBER})` +
    String.raw`(?:(?: ?[':] ?| )(?<seconds>${NUMBER})(?: ?")?|(?: ?')?)|(?: ?°)?)` +
    String.raw` ?(?<after>[NSEW])?$`,
);
const ONLY_COORDINATE_CHARACTERS = /^[\d NSEW.,;:/°'"+-]+$/;
const FOREIGN_SIDE = /(?<![A-Z])[OÖØLVZ](?![A-Z])/g;
const PAIR_IN_BRACKETS = /[([] ?(-?\d+\.\d{3,}, ?-?\d+\.\d{3,}) ?[)\]]/g;
const WRAPPING =
  /^(?:GPS|COORD(?:INATE)?S|LOCATION|PIN)?[:([{@ ]*|[)\]} .,;]+$/g;
const LAT = '"?LAT(?:ITUDE)?"? ?[:=]? ?(?<lat>.+?)';
const LNG = '"?(?:LONGITUDE|LONG?|LNG)"? ?[:=]? ?(?<lng>.+?)';
const LAT_FIRST = new RegExp(`^${LAT}[ ,;/]+${LNG}$`);
const LNG_FIRST = new RegExp(`^${LNG}[ ,;/]+${LAT}$`);
const LONGEST_PAIR = 100;
const EXAMPLE = 'such as 51.5034, -0.1276';

// Degree and second marks go first: NFKC would turn º into the letter o.
const tidy = text =>
  plainText(text.replace(/[º˚]/g, '°').replace(/[′’‘´]/g, "'"))
    .replace(/′′|''|[“”]/g, '"')
    .replace(/٫/g, '.')
    .replace(/،/g, ',')
    .toUpperCase();

const decimal = text => Number((text ?? '0').replace(',', '.'));

const angleOf = text => {
  const { before, sign, degrees, minutes, seconds, after } =
    ANGLE.exec(text)?.groups ?? {};
  const side = before ?? after;
  const wholeParts = [degrees, minutes, seconds].filter(Boolean).slice(0, -1);
  if (
    !degrees ||
    (before && after) ||
    (side && sign) ||
    wholeParts.some(part => /\D/.test(part)) ||
    (minutes && !side && !/[°:]/.test(text)) ||
    decimal(minutes) >= 60 ||
    decimal(seconds) >= 60
  ) {
    return null;
  }
  const size =
    decimal(degrees) + decimal(minutes) / 60 + decimal(seconds) / 3600;
  return {
    degrees: /[-SW]/.test(side ?? sign ?? '') ? -size : size,
    axis: side && ('NS'.includes(side) ? 'lat' : 'lng'),
  };
};

// One cell of a file. NaN when it is not an angle on that axis.
export const readDegrees = (text, axis) => {
  // Spreadsheets write values near zero as 1E-05.
  if (/^[+-]?\d+(?:[.,]\d+)?(?:e[+-]\d{1,2})?$/i.test(text)) {
    return decimal(text);
  }
  const angle = angleOf(tidy(text));
  return angle && (angle.axis ?? axis) === axis ? angle.degrees : NaN;
};

// Eight decimals are a millimetre. Adding zero turns -0 into 0.
const rounded = degrees => Math.round(degrees * 1e8) / 1e8 + 0;

// Gives { pin } or { hint }.
export const checkedPin = (lat, lng) => {
  if (Math.abs(lat) > 90) {
    const fitsSwapped = Math.abs(lat) <= 180 && Math.abs(lng) <= 90;
    return {
      hint: `Latitude must be between -90 and 90.${fitsSwapped ? ' Are the two swapped?' : ''}`,
    };
  }
  if (Math.abs(lng) > 180) {
    return { hint: 'Longitude must be between -180 and 180.' };
  }
  const pin = { lat: rounded(lat), lng: rounded(lng) };
  const fault = taskFaults(pin).lat;
  return fault ? { hint: `${fault}.` } : { pin };
};

// [lat, lng], or null. Either both angles name their axis or neither does.
const pairOf = (left, right) => {
  const [first, second] = [angleOf(left), angleOf(right)];
  if (!first || !second) {
    return null;
  }
  const pair = [first.degrees, second.degrees];
  const byAxes = { '': pair, latlng: pair, lnglat: pair.toReversed() };
  return byAxes[[first.axis, second.axis].join('')] ?? null;
};

// Cuts the text at every place that could part two angles.
const readingsOf = text => {
  const cuts = text.matchAll(/ ?[,;/] ?| |(?<=[NSEW])|(?=[NSEW])/g);
  const pairs = Array.from(cuts, ({ index, 0: separator }) =>
    pairOf(
      text.slice(0, index).trim(),
      text.slice(index + separator.length).trim(),
    ),
  ).filter(Boolean);
  return [...new Map(pairs.map(pair => [String(pair), pair])).values()];
};

// Without quotes, brackets and labels. Labelled angles come latitude first.
const unwrapped = text => {
  const inBrackets = [...text.matchAll(PAIR_IN_BRACKETS)];
  return (inBrackets.length === 1 ? inBrackets[0][1] : text)
    .replace(/^"(.*)"$|^'(.*)'$/, '$1$2')
    .replace(WRAPPING, '')
    .replace(/NORTH|SOUTH|EAST|WEST/g, side => side[0])
    .replace(/(?<=^|[ +-])\.(?=\d)/g, '0.')
    .replace(LAT_FIRST, '$<lat>;$<lng>')
    .replace(LNG_FIRST, '$<lat>;$<lng>');
};

// Gives { pin }, { hint }, or null when the text is not about coordinates.
export const readCoordinates = typed => {
  const text = unwrapped(tidy(typed));
  if (
    text.length > LONGEST_PAIR ||
    !ONLY_COORDINATE_CHARACTERS.test(text.replace(FOREIGN_SIDE, '')) ||
    !/\d.*[.,;°NSEW]|[NS] ?\d/.test(text)
  ) {
    return null;
  }
  if (!ONLY_COORDINATE_CHARACTERS.test(text)) {
    return {
      hint: 'Write the letters as N, S, E and W. Others differ by language: O is east in German and west in Spanish.',
    };
  }
  if (angleOf(text)) {
    return {
      hint: `That reads as one number. Give latitude and longitude, ${EXAMPLE}.`,
    };
  }
  const readings = readingsOf(text);
  return readings.length === 1
    ? checkedPin(...readings[0])
    : {
        hint: `Those coordinates cannot be read one way only. Write latitude, then longitude, with decimal points, ${EXAMPLE}.`,
      };
};
