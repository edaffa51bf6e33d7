// A photo comes whole, as a form, or in pieces that go on from a broken upload.
import { randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import multipart from '@fastify/multipart';
import * as z from 'zod';
import { id } from '../../contract/fields.js';
import { LIMITS } from '../../contract/limits.js';
import { photoReply } from '../../contract/taskSchemas.js';
import { PIECE_TYPE, uploadStatus } from '../../contract/uploadSchemas.js';
import { ApiError } from '../http/errors.js';
import { forAgent } from '../http/routeOptions.js';
import { idParams, wholeNumberText } from '../http/validation.js';
import { FORM_LIMITS, photoFields, photoForm, readPhotoForm } from './form.js';
import {
  copyToPartial,
  ifWhole,
  partialLength,
  partialPath,
} from './partials.js';
import { findPhoto } from './records.js';
import { photoReplyOf, savePhoto } from './savePhoto.js';

const uploadParams = idParams.extend({ photoId: id });
const pieceQuery = photoFields.extend({
  offset: wholeNumberText(0, LIMITS.photoBytes),
  size: wholeNumberText(1, LIMITS.photoBytes),
});

// The phone's times describe when it began to send, however long that takes.
const uploadOf = ({ now }, { agent, params }, photoId = params.photoId) => ({
  agent,
  taskId: params.id,
  id: photoId,
  arrivedAt: now(),
});

const receiveForm = (services, request) => {
  const key = request.headers['idempotency-key'];
  const upload = uploadOf(services, request, key ?? randomUUID());
  const partial = partialPath(services.dataDir, upload);
  return savePhoto(services, upload, write =>
    // Without a key, nobody could name the upload to go on with it.
    readPhotoForm(request, chunks =>
      write(key ? copyToPartial(partial, 0, chunks) : chunks),
    ),
  );
};

// The partial is read first, since it is removed only after the row is saved.
const readStatus = async ({ database, dataDir }, upload) => {
  const received = await partialLength(partialPath(dataDir, upload));
  const found = await database.read(db => findPhoto(db, upload));
  return { received, photo: found && photoReplyOf(found) };
};

// Leaves the request open on a refusal, so that the caller can be told.
const bodyOfAtMost = async function* (request, bytes) {
  let left = bytes;
  for await (const chunk of request.raw.iterator({ destroyOnReturn: false })) {
    left -= chunk.length;
    if (left < 0) {
      throw new ApiError('too_large', "The piece goes past the photo's size");
    }
    yield chunk;
  }
};

const receivePiece = async (services, request) => {
  const { offset, size, ...fields } = request.query;
  const upload = uploadOf(services, request);
  const partial = partialPath(services.dataDir, upload);
  const { photo: known } = await readStatus(services, upload);
  const body = bodyOfAtMost(request, size - offset);
  await finished(
    Readable.from(known ? body : copyToPartial(partial, offset, body)).resume(),
  );
  const photo = await ifWhole(partial, size, stream =>
    savePhoto(services, upload, write => write(stream).then(() => fields)),
  );
  return photo ? { received: size, photo } : readStatus(services, upload);
};

export const uploadRoutes = (app, services) => {
  app.register(async forms => {
    await forms.register(multipart, { limits: FORM_LIMITS });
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
        return receiveForm(services, request);
      },
    );
  });

  app.get(
    '/tasks/:id/uploads/:photoId',
    forAgent('How much of a photo has arrived', {
      params: uploadParams,
      response: { 200: uploadStatus },
    }),
    request => readStatus(services, uploadOf(services, request)),
  );

  app.register(async pieces => {
    // The route reads the body itself, as a stream.
    pieces.removeAllContentTypeParsers();
    pieces.addContentTypeParser(PIECE_TYPE, (request, body, done) => done());
    pieces.patch(
      '/tasks/:id/uploads/:photoId',
      forAgent('Upload a piece of a photo', {
        params: uploadParams,
        querystring: pieceQuery,
        consumes: [PIECE_TYPE],
        response: { 200: uploadStatus },
      }),
      request => receivePiece(services, request),
    );
  });
};
