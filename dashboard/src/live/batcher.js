// Gathers items and applies them together, at most once per `delay`. It waits
// while `isBusy`: a load already under way would overwrite what was applied.
export const createBatcher = ({ delay, isBusy, apply }) => {
  let items = [];
  let timer = null;
  const flush = () => {
    timer = items.length > 0 ? setTimeout(flush, delay) : null;
    if (items.length > 0 && !isBusy()) {
      apply(items);
      items = [];
    }
  };
  return {
    add: item => {
      items.push(item);
      timer ??= setTimeout(flush);
    },
    stop: () => clearTimeout(timer),
  };
};
