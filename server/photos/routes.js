import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import * as z from 'zod';
import { id } from '../../contract/fields.js';
import {
  conflictReply,
  photoRemovalReply,
} from '../../contract/taskSchemas.js';
import { callerHas, setEtag } from '../http/etags.js';
import { forAgent, forAgentOrAdmin } from '../http/routeOptions.js';
import { idParams, notModified } from '../http/validation.js';
import { photoPath } from './files.js';
import { partialPath, removePartial } from './partials.js';
import { removePhoto, requireViewer } from './records.js';
import { uploadRoutes } from './uploadRoutes.js';

export const photoRoutes = (app, services) => {
  const { database, dataDir, now } = services;

  uploadRoutes(app, services);

  app.delete(
    '/tasks/:id/photos/:photoId',
    forAgent('Remove a photo, uploaded yet or not', {
      params: idParams.extend({ photoId: id }),
      response: { 200: photoRemovalReply, 409: conflictReply },
    }),
    async ({ agent, params }) => {
      const removal = { agent, taskId: params.id, id: params.photoId };
      const reply = await database.write(trx =>
        removePhoto(trx, removal, now()),
      );
      await removePartial(partialPath(dataDir, removal));
      return reply;
    },
  );

  app.get(
    '/photos/:id',
    forAgentOrAdmin("A photo's bytes, at its storageUrl", {
      params: idParams,
      produces: ['image/jpeg'],
      response: { 200: z.file(), ...notModified },
    }),
    async (request, reply) => {
      const fileId = request.params.id;
      await requireViewer(database.db, fileId, request);
      // A browser may show its copy only after asking, which checks the viewer.
      // A phone keeps none, since its HTTP cache would outlive the session.
      setEtag(reply, fileId).header(
        'cache-control',
        request.agent ? 'no-store' : 'private, no-cache',
      );
      if (callerHas(request, fileId)) {
        return reply.code(304).send();
      }
      const path = photoPath(dataDir, fileId);
      const { size } = await stat(path);
      return reply
        .type('image/jpeg')
        .header('content-length', size)
        .header('x-content-type-options', 'nosniff')
        .send(createReadStream(path));
    },
  );
};
