import { randomBytes } from 'node:crypto';

// A real JPEG of noise, so that no two are alike.
export const jpeg = async ({ width = 32, height = 24 } = {}) => {
  const { default: sharp } = await import('sharp');
  const raw = { width, height, channels: 3 };
  return sharp(randomBytes(width * height * 3), { raw })
    .jpeg()
    .toBuffer();
};

export const photoForm = (bytes, fields = {}) => {
  const form = new FormData();
  form.append('photo', new Blob([bytes], { type: 'image/jpeg' }), 'photo.jpg');
  Object.entries(fields).forEach(([name, value]) => form.append(name, value));
  return form;
};
