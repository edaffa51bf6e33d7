import { getCountries } from 'libphonenumber-js/min';
import { readAddress } from '../addressWords.js';

const ALSO_WRITTEN = [
  'England',
  'Scotland',
  'Wales',
  'Northern Ireland',
  'USA',
];

// In English, and in the country's main language.
const namesOf = region =>
  ['en', new Intl.Locale('und', { region }).maximize().language].map(language =>
    new Intl.DisplayNames(language, { type: 'region' }).of(region),
  );

// Built on first use, as it loads a hundred languages.
let names;

export const withoutCountry = words => {
  names ??= new Set(
    [...getCountries().flatMap(namesOf), ...ALSO_WRITTEN].map(name =>
      readAddress(name).words.join(''),
    ),
  );
  const start = words.findIndex((_, at) => names.has(words.slice(at).join('')));
  return start < 0 ? words : words.slice(0, start);
};
