import * as z from 'zod';
import { requiredText } from '../../contract/fields.js';
import { forAdmin } from '../http/routeOptions.js';
import { geocode } from './geocode.js';

// A link to a place in Google Maps runs far past an address's limit.
const LONGEST_QUERY = 2048;

const reply = z.object({
  results: z.array(
    z.object({
      lat: z.number(),
      lng: z.number(),
      label: z.string(),
      // For a saved address: what to store, which keeps any flat that was typed.
      address: z.string().optional(),
      source: z.enum([
        'coordinates',
        'link',
        'plus_code',
        'earlier_task',
        'address_file',
      ]),
    }),
  ),
  hint: z.string().optional(),
});

export const geocodeRoutes = (app, { database }) => {
  app.get(
    '/admin/geocode',
    forAdmin('Suggest pins for an address, coordinates, link or plus code', {
      querystring: z.object({
        q: requiredText(LONGEST_QUERY, 'Enter an address or a place'),
      }),
      response: { 200: reply },
    }),
    ({ admin, query }) => geocode(database.slowDb, admin.companyId, query.q),
  );
};
