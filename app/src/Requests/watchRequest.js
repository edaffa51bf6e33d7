// The signal for one request. It aborts with any of `signals`, or once
// `silenceMs` pass with no call of `progressed`.
export const watchRequest = ({ clock, silenceMs, signals }) => {
  const controller = new AbortController();
  const abort = () => controller.abort();
  const parents = signals.filter(Boolean);
  let timer = clock.setTimeout(abort, silenceMs);
  let isOver = false;

  parents.forEach(parent =>
    parent.aborted ? abort() : parent.addEventListener('abort', abort),
  );

  return {
    signal: controller.signal,
    progressed: (nextWithinMs = silenceMs) => {
      clock.clearTimeout(timer);
      timer = isOver ? undefined : clock.setTimeout(abort, nextWithinMs);
    },
    release: () => {
      isOver = true;
      clock.clearTimeout(timer);
      parents.forEach(parent => parent.removeEventListener('abort', abort));
    },
  };
};
