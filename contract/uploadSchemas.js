import * as z from 'zod';
import { count } from './fields.js';
import { photoReply } from './taskSchemas.js';

export const PIECE_TYPE = 'application/octet-stream';

// How far a photo's upload has come. `photo` is null until the server has it all.
export const uploadStatus = z.object({
  received: count,
  photo: photoReply.nullable(),
});
