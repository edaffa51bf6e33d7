import { isNumber, readAddress } from '../addressWords.js';
import { hasAll } from './wordRuns.js';

const FLAT =
  /\b(?:flat|apt|apartment|suite|unit|floor|level|room|office)\b\.? ?#?(?:[^\s,]*\d[^\s,]*|[a-z]\b)|[^\s,]+ floor\b/gi;

// The saved address, with the flat that was typed in place of its own. Where
// that would lose anything else that was typed, the typed address stands.
export const addressToSave = (typed, saved) => {
  const flats = typed.match(FLAT);
  const merged = flats
    ? [...flats, ...saved.replace(FLAT, '').split(',')]
        .map(part => part.trim())
        .filter(Boolean)
        .join(', ')
    : saved;
  const { words } = readAddress(merged);
  const typedWords = readAddress(typed, words).words;
  const isUnfinished = words.some(
    word => !isNumber(word) && word.startsWith(typedWords.at(-1)),
  );
  return hasAll(words, isUnfinished ? typedWords.slice(0, -1) : typedWords)
    ? merged
    : typed;
};

const isInAustralasia = ({ lat, lng }) => lat < -9 && lng > 112;

// "2/15 Bay Road" is flat 2 of number 15 in Sydney, but flat 15 of number 2 in
// Edinburgh, where no stair has a hundred flats. Gives the first reading, and
// whether it fits a saved address, or null.
export const readFlatBeforeHouse = text => {
  const [, flat, house, rest] =
    /^(?:[a-z]+\.? ?)?(\d+[a-z]?) ?\/ ?(\d+)(.+)$/is.exec(text) ?? [];
  return flat
    ? {
        text: `Unit ${flat}, ${house}${rest}`,
        fits: saved => isInAustralasia(saved) || Number(house) >= 100,
      }
    : null;
};
