import { useMutation } from '@tanstack/react-query';
import { restartUpdated, useIsUpdateReady } from '../Device/appUpdate';
import { useRuntime } from '../Hooks/runtime.js';
import { Banner } from './Banner.js';
import { Button } from './Button.js';
import { inRow } from './Row.js';

// Updating reloads the page, so this belongs only where no note is being typed.
export const UpdateOffer = () => {
  const runtime = useRuntime();
  const update = useMutation({
    mutationFn: () => restartUpdated(runtime.stop),
  });
  return (
    useIsUpdateReady() && (
      <Banner
        icon="arrow-down-circle"
        title="A new version is ready"
        text="Updating takes a moment, and your work is kept."
      >
        <Button
          compact
          kind="raised"
          title="Update"
          busy={!update.isIdle}
          onPress={() => update.mutate()}
          style={inRow.share}
        />
      </Banner>
    )
  );
};
