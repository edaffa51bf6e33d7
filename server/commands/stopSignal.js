// Resolves on Ctrl-C or SIGTERM. npm passes a signal on, so it can arrive twice.
export const stopSignal = () =>
  new Promise(resolve => process.on('SIGTERM', resolve).on('SIGINT', resolve));
