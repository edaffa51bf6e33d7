import { encodeToFit, LONGEST_SIDE } from './photoFormat.js';

// Gives the bytes of a proof photo. Drawing applies the orientation tag and
// leaves all metadata behind.
export const toJpeg = async (image, width, height) => {
  const scale = Math.min(1, LONGEST_SIDE / Math.max(width, height));
  const scaled = side => Math.max(1, Math.round(side * scale));
  const canvas = new OffscreenCanvas(scaled(width), scaled(height));
  const context = canvas.getContext('2d');
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, 0, 0, canvas.width, canvas.height);
  const blob = await encodeToFit(quality =>
    canvas.convertToBlob({ type: 'image/jpeg', quality: quality / 100 }),
  );
  return blob.arrayBuffer();
};
