// Calls `listener` each time the selected value changes. Gives a way to stop.
export const watchStore = (store, selector, listener) => {
  let last = selector(store.getState());
  return store.subscribe(() => {
    const value = selector(store.getState());
    if (value !== last) {
      last = value;
      listener(value);
    }
  });
};
