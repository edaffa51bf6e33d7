import { readCoordinates } from './coordinates.js';
import { readMapLink, withoutLinks } from './mapLinks.js';
import { readPlusCode } from './plusCodes.js';

// Gives { source, pin, label }, { source, hint }, or {} when the text holds no
// link, coordinates or plus code.
export const readPasted = text => {
  const rest = withoutLinks(text);
  const readings = [
    { source: 'link', ...readMapLink(text) },
    {
      source: 'coordinates',
      label: 'Coordinates as typed',
      ...readCoordinates(rest),
    },
    { source: 'plus_code', ...readPlusCode(rest) },
  ];
  return (
    readings.find(({ pin }) => pin) ?? readings.find(({ hint }) => hint) ?? {}
  );
};
