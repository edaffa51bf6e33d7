// A tap can come before anything listens, and by two routes at once. The last
// one waits for a listener, and a repeat of it, known by `messageId`, is dropped.
export const createTapInbox = () => {
  let listener;
  let waiting;
  let lastMessageId;
  const deliver = () => {
    if (listener && waiting) {
      const data = waiting;
      waiting = undefined;
      listener(data);
    }
  };
  return {
    put(data) {
      if (data?.messageId && data.messageId !== lastMessageId) {
        lastMessageId = data.messageId;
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
