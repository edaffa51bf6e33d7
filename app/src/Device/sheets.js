export {
  default as ActionSheet,
  ScrollView as SheetScrollView,
} from 'react-native-actions-sheet';
export { GestureHandlerRootView as GestureRoot } from 'react-native-gesture-handler';

// A phone's screen reader starts a sheet at its heading, so it needs no name.
export const nameDialog = () => {};
