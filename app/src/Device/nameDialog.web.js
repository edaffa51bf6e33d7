// The sheet library cannot pass a label to the dialog that it opens.
export const nameDialog = (elementInside, name) => {
  elementInside?.closest('[aria-modal]')?.setAttribute('aria-label', name);
};
