// Dublin 2, or the 12 of "Building 5, 12 Palm Way".
const SHORT_NUMBER = /^\d{1,3}[a-z]?$/;
const LONG_NUMBER = /^\d{4,}$/;
// The two halves of a British or Canadian postcode, apart or joined.
const DISTRICT = /^[a-z]{1,2}\d[a-z\d]?(?=(?:\d[a-z][a-z\d])?$)/;
const STREET_CODE = /(?<=^(?:[a-z]{1,2}\d[a-z\d]?)?)\d[a-z][a-z\d]$/;
const STATE = /^(?!uk|us)[a-z]{2}$/;

const codesOf = ({ parts, numbers }, pattern) =>
  parts
    .flat()
    .filter(word => !numbers.includes(word))
    .flatMap(word => pattern.exec(word) ?? []);

const agree = (given, known) => given.some(word => known.includes(word));

export const disagree = (given, known) =>
  given.length > 0 && known.length > 0 && !agree(given, known);

// Codes tell two towns of one name apart, or two streets of a town.
export const areaCodesDisagree = (one, other) =>
  [SHORT_NUMBER, LONG_NUMBER, DISTRICT, STREET_CODE, STATE].some(code =>
    disagree(codesOf(one, code), codesOf(other, code)),
  );

export const havePostcodeInCommon = (one, other) =>
  [[LONG_NUMBER], [DISTRICT, STREET_CODE]].some(codes =>
    codes.every(code => agree(codesOf(one, code), codesOf(other, code))),
  );
