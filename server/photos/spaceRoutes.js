import * as z from 'zod';
import { count } from '../../contract/fields.js';
import { forAdmin } from '../http/routeOptions.js';
import { readDiskSpace, readPhotoSpace } from './space.js';

export const spaceRoutes = (app, services) => {
  app.get(
    '/admin/company/photos',
    forAdmin("How much space the company's photos use", {
      response: { 200: z.object({ photoCount: count, photoBytes: count }) },
    }),
    ({ admin }) => readPhotoSpace(services, admin.companyId),
  );

  app.get(
    '/admin/disk',
    forAdmin("How much room is left on the data folder's disk", {
      response: {
        200: z.object({
          freeBytes: count,
          totalBytes: count,
          isNearlyFull: z.boolean(),
        }),
      },
    }),
    () => readDiskSpace(services.dataDir),
  );
};
