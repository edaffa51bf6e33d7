export const LONGEST_SIDE = 1600;
const MAX_BYTES = 1024 * 1024;
const QUALITIES = [70, 55, 40, 25];

// `encode(quality)` gives something with a `size`. Gravel and foliage can pass
// the limit at the usual quality, so it is lowered until the photo fits.
export const encodeToFit = async (encode, discard) => {
  for (const quality of QUALITIES) {
    const photo = await encode(quality);
    if (photo.size <= MAX_BYTES || quality === QUALITIES.at(-1)) {
      return photo;
    }
    await discard?.(photo);
  }
};

export const formOf = fields => {
  const form = new FormData();
  Object.entries(fields).forEach(([name, text]) => form.append(name, text));
  return form;
};

export const uriOfDownload = blob =>
  new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
