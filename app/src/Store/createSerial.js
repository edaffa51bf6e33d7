// Runs async jobs one after another. A failure reaches only its own caller.
export const createSerial = () => {
  let last = Promise.resolve();
  return job => {
    const result = last.then(job);
    last = result.catch(() => {});
    return result;
  };
};
