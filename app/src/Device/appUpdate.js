// A phone's store updates the app.
export const useIsUpdateReady = () => false;
export const restartUpdated = async () => {};
