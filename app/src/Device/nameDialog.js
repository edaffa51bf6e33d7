// A phone's screen reader starts a sheet at its heading, so it needs no name.
export const nameDialog = () => {};
