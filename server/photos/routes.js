import { randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import multipart from '@fastify/multipart';
import * as z from 'zod';
import { id } from '../../contract/fields.js';
import {
  conflictReply,
  photoRemovalReply,
  photoReply,
} from '../../contract/taskSchemas.js';
import { ApiError } from '../http/errors.js';
import { callerHas, setEtag } from '../http/etags.js';
import { forAgent, forAgentOrAdmin } from '../http/routeOptions.js';
import { idParams, notModified } from '../http/validation.js';
import { storageUrlOf } from '../tasks/views.js';
import { discardPhoto, photoPath } from './files.js';
import { recordPhoto, removePhoto, requireViewer } from './records.js';
import { MULTIPART_OPTIONS, photoForm, receivePhoto } from './upload.js';

const upload = async ({ database, dataDir, now }, request) => {
  const { agent, params, headers } = request;
  const fileId = randomUUID();
  const discardAndThrow = async error => {
    await discardPhoto(dataDir, fileId);
    throw error;
  };

  // The phone's times describe when it began to send, however long that takes.
  const arrivedAt = now();
  const fields = await receivePhoto(request, dataDir, fileId).catch(
    discardAndThrow,
  );
  const details = {
    ...fields,
    agent,
    taskId: params.id,
    id: headers['idempotency-key'] ?? randomUUID(),
    fileId,
  };
  const { photo, taskAndSeq } = await database
    .write(trx => recordPhoto(trx, details, arrivedAt))
    // After any other fault the row may have been committed, so the file stays.
    .catch(error =>
      error instanceof ApiError
        ? discardAndThrow(error)
        : Promise.reject(error),
    );
  if (photo.fileId !== fileId) {
    await discardPhoto(dataDir, fileId);
  }
  return {
    id: photo.id,
    storageUrl: storageUrlOf(photo),
    late: photo.state === 'late',
    ...taskAndSeq,
  };
};

export const photoRoutes = (app, services) => {
  const { database, dataDir, now } = services;

  app.register(async forms => {
    await forms.register(multipart, MULTIPART_OPTIONS);
    forms.post(
      '/tasks/:id/photos',
      forAgent('Upload a proof photo', {
        params: idParams,
        headers: z.looseObject({ 'idempotency-key': id.optional() }),
        form: photoForm,
        response: { 201: photoReply },
      }),
      (request, reply) => {
        reply.code(201);
        return upload(services, request);
      },
    );
  });

  app.delete(
    '/tasks/:id/photos/:photoId',
    forAgent('Remove a photo, uploaded yet or not', {
      params: idParams.extend({ photoId: id }),
      response: { 200: photoRemovalReply, 409: conflictReply },
    }),
    ({ agent, params }) =>
      database.write(trx =>
        removePhoto(
          trx,
          { agent, taskId: params.id, id: params.photoId },
          now(),
        ),
      ),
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
