const POLL_MS = 500;

// SQLite carries no messages between processes. A command that publishes, such
// as an import, raises a counter in the file instead, and the server reports
// each rise as a gap.
export const createListener = (connection, changes) => {
  const readCounter = () =>
    connection.native.pragma('user_version', { simple: true });
  let timer;
  return {
    start: async () => {
      let seen = readCounter();
      timer = setInterval(() => {
        if (readCounter() !== seen) {
          seen = readCounter();
          changes.emit('gap');
        }
      }, POLL_MS).unref();
    },
    stop: () => clearInterval(timer),
    // Called inside the write that published.
    onPublish: () => {
      if (!timer) {
        connection.native.pragma(`user_version = ${readCounter() + 1}`);
      }
    },
  };
};
