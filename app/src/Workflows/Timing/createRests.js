// Items that sit out for a while. Timers, not deadlines, since the phone's
// clock can jump.
export const createRests = (clock, onRested) => {
  const timers = new Map();
  const end = id => {
    clock.clearTimeout(timers.get(id));
    timers.delete(id);
  };
  return {
    has: id => timers.has(id),
    begin: (id, ms) => {
      end(id);
      const timer = clock.setTimeout(() => {
        end(id);
        onRested();
      }, ms);
      timers.set(id, timer);
    },
    endAll: () => [...timers.keys()].forEach(end),
  };
};
