import { faker } from '@faker-js/faker/locale/en_GB';
import { HOUR } from '../../server/times.js';
import { REMARKS, SENDERS, STREETS } from './company.js';

faker.seed(11);

export const oneOf = values => faker.helpers.arrayElement(values);
export const between = (min, max) => faker.number.int({ min, max });
export const oneIn = count => between(1, count) === 1;

const near = degrees => Number((degrees + between(-6, 6) / 1e4).toFixed(4));

// An order with a two-hour window that opens in the hour of `dueAt`.
export const newOrder = dueAt => {
  const [street, lat, lng] = oneOf(STREETS);
  const flat = oneIn(4) ? `Flat ${between(1, 12)}, ` : '';
  const windowStart = new Date(dueAt).setMinutes(0, 0, 0);
  return {
    ...oneOf(SENDERS),
    recipientName: `${faker.person.firstName()} ${faker.person.lastName()}`,
    recipientPhone: `07700 900${between(200, 999)}`,
    address: `${flat}${between(1, 140)} ${street}`,
    ...(!oneIn(8) && { lat: near(lat), lng: near(lng) }),
    remarks: oneIn(3) ? oneOf(REMARKS) : null,
    windowStart: new Date(windowStart),
    windowEnd: new Date(windowStart + 2 * HOUR),
  };
};
