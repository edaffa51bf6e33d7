// A tap can come before anything listens, and by two routes at once. The last
// one waits for a listener, and a repeat of it is dropped.
export const createTapInbox = () => {
  let listener;
  let waiting;
  let lastId;
  const deliver = () => {
    if (listener && waiting) {
      const data = waiting;
      waiting = undefined;
      listener(data);
    }
  };
  return {
    put({ id, data }) {
      if (id !== lastId && data?.agentId) {
        lastId = id;
        waiting = data;
        deliver();
      }
    },
    listen(next) {
      listener = next;
      deliver();
      return () => {
        listener = listener === next ? undefined : listener;
      };
    },
  };
};
