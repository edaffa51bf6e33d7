import pLimit from 'p-limit';
import sharp from 'sharp';
import { LIMITS } from '../../contract/limits.js';
import { ApiError, invalid } from '../http/errors.js';
import { readStart } from './files.js';

const JPEG_START = Buffer.from([0xff, 0xd8, 0xff]);
const limitDecoding = pLimit(2);

// Its cache would hold uploads open, and in memory, to no purpose.
sharp.cache(false);

const notJpeg = () => {
  const message = 'The photo must be a complete JPEG image';
  throw new ApiError('unsupported_type', message, {
    fields: { photo: message },
  });
};

// Cheapest test first. No decoder but the JPEG one ever sees an upload.
export const checkJpeg = async path => {
  if (!JPEG_START.equals(await readStart(path, JPEG_START.length))) {
    notJpeg();
  }
  const image = sharp(path, { failOn: 'truncated', limitInputPixels: false });
  const { width, height } = await image.metadata().catch(notJpeg);
  if (Math.max(width, height) > LIMITS.photoSidePixels) {
    throw invalid({
      photo: `Must be ${LIMITS.photoSidePixels} pixels or fewer on each side`,
    });
  }
  // Decoding at the smallest scale reads to the end of the image data.
  await limitDecoding(() =>
    image.resize(8, 8, { fit: 'fill' }).raw().toBuffer(),
  ).catch(notJpeg);
};
