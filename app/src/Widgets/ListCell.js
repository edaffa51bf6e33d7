import { View } from 'react-native';
import useLatestCallback from 'use-latest-callback';

// A row's view, for FlashList. A browser reports a layout a moment late, and
// FlashList throws if it is told of a place that the list no longer has.
export const ListCell = ({ onLayout, ...view }) => (
  <View onLayout={useLatestCallback(onLayout)} {...view} />
);
