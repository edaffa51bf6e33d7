import * as z from 'zod';
import { phoneTimes } from '../../contract/fields.js';
import { LIMITS } from '../../contract/limits.js';
import { ApiError, invalid } from '../http/errors.js';
import {
  flagText,
  parse,
  wholeNumberText,
  withoutBlanks,
} from '../http/validation.js';

export const FORM_LIMITS = {
  fileSize: LIMITS.photoBytes,
  files: 1,
  fields: 10,
  parts: 11,
  fieldSize: 1024,
};
// What a phone says about a photo, as text in a form or a query.
export const photoFields = z.object({
  baseVersion: wholeNumberText(1, Number.MAX_SAFE_INTEGER).optional(),
  ...phoneTimes,
  timeIsApproximate: flagText,
  fromGallery: flagText,
});
export const photoForm = photoFields.extend({ photo: z.file() });

const tooLarge = () => {
  const message = `The photo is over ${LIMITS.photoBytes / 1024 / 1024} MB`;
  return new ApiError('too_large', message, { fields: { photo: message } });
};
const noPhoto = () =>
  invalid({ photo: 'Send one file named photo, as multipart/form-data' });

// A fault of the disk is the server's; any other is in what was sent.
const explain = error => {
  if (error instanceof ApiError || error.syscall) {
    throw error;
  }
  throw error.code === 'FST_REQ_FILE_TOO_LARGE' ? tooLarge() : noPhoto();
};

const readParts = async (request, save) => {
  const fields = {};
  let hasPhoto = false;
  for await (const part of request.parts()) {
    if (part.type === 'field') {
      fields[part.fieldname] = part.value;
    } else if (part.fieldname === 'photo') {
      await save(part.file.once('limit', () => part.file.destroy(tooLarge())));
      hasPhoto = true;
    } else {
      throw noPhoto();
    }
  }
  if (!hasPhoto) {
    throw noPhoto();
  }
  return fields;
};

// Hands the form's photo to `save` as a stream. Gives the other fields.
export const readPhotoForm = async (request, save) =>
  parse(
    photoFields,
    withoutBlanks(await readParts(request, save).catch(explain)),
  );
