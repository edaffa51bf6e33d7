import { photoFiles } from './photoFiles.web.js';

const download = file => {
  const href = URL.createObjectURL(file);
  Object.assign(document.createElement('a'), {
    href,
    download: file.name,
  }).click();
  URL.revokeObjectURL(href);
};

// A browser with no share sheet saves the files instead.
export const share = async ({ text, fileNames }) => {
  const files = await Promise.all(
    fileNames.map(
      async name =>
        new File([await photoFiles.blobOf(name)], name, { type: 'image/jpeg' }),
    ),
  );
  if (!navigator.canShare?.({ text, files })) {
    [new File([text], 'note.txt'), ...files].forEach(download);
    return;
  }
  await navigator.share({ text, files }).catch(error => {
    // Closing the sheet is reported as this error.
    if (error.name !== 'AbortError') {
      throw error;
    }
  });
};
