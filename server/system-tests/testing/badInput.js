import fc from 'fast-check';

const ODD_TEXT = [
  ...['', ' ', '\0', 'a\0b', '\ud800', '\udfff😀', '\r\n', '%', '_', '\\'],
  ...["' or 1=1 --", '"', '"""', '*', 'a AND (', '<b>', '../..', '%E0%A4%A'],
  ...['__proto__', 'constructor', 'null', 'NaN', 'Infinity', '1e400', '0x10'],
  ...['-1', '0', '1.5', '2147483648', '9007199254740991', '9'.repeat(30)],
  ...['00000000-0000-0000-0000-000000000000', 'active', 'none', 'cancelled'],
  ...['0000-01-01T00:00:00+23:59', '9999-12-31T23:59:59.999-23:59'],
  ...[
    '2027-02-30T10:00:00Z',
    '2027-03-01T10:00:00.123456789012Z',
    '2027-03-01',
  ],
  ...['https://[', 'geo:%', 'geo:1e9,1', '91, 181', '+', 'a@b', '+0', 'İß'],
];
const EDGES = [129, 199, 200, 201, 255, 500, 501, 2000, 2001, 4097];

// Some scripts take more bytes, or grow when normalised.
const longText = fc
  .tuple(
    fc.constantFrom('x', '9', '1 ', '😀', 'ﷺ', '한', '%'),
    fc.constantFrom(...EDGES),
  )
  .map(([unit, count]) => unit.repeat(count));

export const badText = fc.oneof(
  { weight: 4, arbitrary: fc.constantFrom(...ODD_TEXT) },
  { weight: 2, arbitrary: longText },
  // Text that will not compress is the hardest on an index.
  fc.string({ unit: 'binary', minLength: 190, maxLength: 500, size: 'max' }),
  fc.string({ unit: 'binary' }),
);

export const badValue = fc.oneof(
  { weight: 4, arbitrary: badText },
  fc.constantFrom(undefined, null, true, false, [], {}, [[]], { a: null }),
  fc.constantFrom(0, -1, 0.5, 2 ** 31, 2 ** 53 - 1, 2 ** 53, 1e308, 5e-324),
  fc.jsonValue({ maxDepth: 2 }),
);

const MULTIPART = 'multipart/form-data; boundary=b';
const part = (head, content) => `--b\r\n${head}\r\n\r\n${content}\r\n`;
const named = 'Content-Disposition: form-data; name=';

// [content type, body]
export const badBody = fc.tuple(
  fc.constantFrom(
    ...Array(6).fill('application/json'),
    ...Array(3).fill(MULTIPART),
    ...['multipart/form-data', 'text/plain', 'image/jpeg', '', ';;'],
    'application/json; charset=utf-16',
  ),
  fc.oneof(
    fc.constantFrom(
      ...['', '{', 'null', '[]', '7', '"text"', '\ufeff{}', '{"a":1}{'],
      '{"__proto__":{"admin":true}}',
      '{"baseVersion":1e999}',
      '['.repeat(30_000) + ']'.repeat(30_000),
      JSON.stringify({ note: 'x'.repeat(70_000) }),
      part('no header', 'x'),
      `${part(`${named}"__proto__"`, 'x')}--b--`,
      `${part(`${named}"photo"`, 'not a file')}--b--`,
      `${part(`${named}"a"\r\nContent-Type: application/json`, '{')}--b--`,
      `${part(`${named}"a"`, 'x').repeat(50)}--b--`,
      part(`${named}"photo"; filename="a"`, 'never closed'),
    ),
    fc.uint8Array({ maxLength: 200 }),
  ),
);

// As a client could put it in a URL or a header, short of Node's size limit.
export const escaped = value =>
  value === '%E0%A4%A'
    ? value
    : encodeURIComponent(String(value).toWellFormed()).slice(0, 6000);
