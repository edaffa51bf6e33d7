// The signal for one request. It aborts with any of `signals`, or once
// `silenceMs`, if given, pass with no call of `progressed`.
export const watchRequest = ({ clock, silenceMs, signals }) => {
  const controller = new AbortController();
  const abort = () => controller.abort();
  const parents = signals.filter(Boolean);
  let timer;
  let isOver = false;

  const progressed = () => {
    clock.clearTimeout(timer);
    if (silenceMs && !isOver) {
      timer = clock.setTimeout(abort, silenceMs);
    }
  };

  progressed();
  parents.forEach(parent =>
    parent.aborted ? abort() : parent.addEventListener('abort', abort),
  );

  return {
    signal: controller.signal,
    progressed,
    release: () => {
      isOver = true;
      clock.clearTimeout(timer);
      parents.forEach(parent => parent.removeEventListener('abort', abort));
    },
  };
};
