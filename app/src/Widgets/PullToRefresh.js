import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { usePalette } from '../Theme/theme.js';
import { attempt } from './Toast.js';

// `refresh` is a query's refetch. Only a pull shows the spinner, so a refresh
// in the background moves nothing under the agent's thumb.
export const PullToRefresh = ({ refresh, ...fromScrollView }) => {
  const { primary, card } = usePalette();
  const [isPulled, setPulled] = useState(false);
  const pull = async () => {
    setPulled(true);
    await attempt(refresh({ throwOnError: true }));
    setPulled(false);
  };
  return (
    <RefreshControl
      refreshing={isPulled}
      onRefresh={pull}
      tintColor={primary}
      colors={[primary]}
      progressBackgroundColor={card}
      {...fromScrollView}
    />
  );
};
