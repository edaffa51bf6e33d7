import { useEffect, useEffectEvent } from 'react';

// The browser's history is given one entry for each thing that Back can close.
// They are added as things open, because Chrome skips an entry that a page adds
// in answer to Back. The address never changes.

// Each is { steps(), goBack() }: the navigator, then any sheets above it.
const layers = [];
let isRewinding = false;
let timer;

const entriesWanted = () => layers.reduce((sum, { steps }) => sum + steps(), 0);
const entriesAdded = () => window.history.state?.depth ?? 0;

const updateHistory = () => {
  if (isRewinding) {
    return;
  }
  const wanted = entriesWanted();
  for (let depth = entriesAdded() + 1; depth <= wanted; depth += 1) {
    window.history.pushState({ depth }, '');
  }
  if (entriesAdded() > wanted) {
    isRewinding = true;
    window.history.go(wanted - entriesAdded());
  }
};

// One tap can close a sheet and open a screen, which leaves nothing to do.
const updateHistorySoon = () => {
  clearTimeout(timer);
  timer = setTimeout(updateHistory);
};

window.addEventListener('popstate', () => {
  if (!isRewinding && entriesAdded() < entriesWanted()) {
    layers.findLast(({ steps }) => steps() > 0).goBack();
  }
  isRewinding = false;
  updateHistorySoon();
});

const useLayer = layer => {
  const steps = useEffectEvent(layer.steps);
  const goBack = useEffectEvent(layer.goBack);
  useEffect(() => {
    const added = { steps: () => steps(), goBack: () => goBack() };
    layers.push(added);
    updateHistorySoon();
    return () => {
      layers.splice(layers.indexOf(added), 1);
      updateHistorySoon();
    };
  }, []);
};

// While the caller is mounted, the browser's Back calls `goBack`.
export const useBrowserBack = goBack => useLayer({ steps: () => 1, goBack });

// `navigation` is the container's, once it is ready.
export const BrowserBack = ({ navigation }) => {
  useLayer({
    steps: () => navigation.getRootState()?.index ?? 0,
    goBack: navigation.goBack,
  });
  useEffect(
    () => navigation.addListener('state', updateHistorySoon),
    [navigation],
  );
  return null;
};
