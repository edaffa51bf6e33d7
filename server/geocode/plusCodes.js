import { OpenLocationCode } from 'open-location-code';
import { plainText } from '../../contract/plainText.js';
import { checkedPin } from './coordinates.js';

const plusCodes = new OpenLocationCode();
const METRES_PER_DEGREE = 111_000;
const DOOR_METRES = 20;

// Gives { pin, label }, { hint }, or null when the text holds no plus code.
export const readPlusCode = text => {
  const code = plainText(text)
    .toUpperCase()
    .replaceAll('%2B', '+')
    .split(/[^\p{L}\d+]+/u)
    .find(word => word.indexOf('+') >= 4 && plusCodes.isValid(word));
  if (!code) {
    return null;
  }
  if (!plusCodes.isFull(code)) {
    return {
      hint: 'That is not a full plus code. Paste one with eight characters before the +, such as 9C3XGV3C+9X, or the coordinates.',
    };
  }
  const area = plusCodes.decode(code);
  const metres = (area.latitudeHi - area.latitudeLo) * METRES_PER_DEGREE;
  const warning =
    metres > DOOR_METRES
      ? `, an area about ${Number(metres.toPrecision(2)).toLocaleString('en')} m across`
      : '';
  return {
    ...checkedPin(area.latitudeCenter, area.longitudeCenter),
    label: `Centre of plus code ${code}${warning}`,
  };
};
