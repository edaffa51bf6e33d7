const DIGIT = /\p{Nd}/u;

// Unicode lays out each script's digits as a run from zero to nine.
export const asciiDigit = digit => {
  const codePoint = digit.codePointAt(0);
  let first = codePoint;
  while (DIGIT.test(String.fromCodePoint(first - 1))) {
    first -= 1;
  }
  return String((codePoint - first) % 10);
};
