import {
  SheetManager,
  SheetProvider,
  SheetRegister,
} from 'react-native-actions-sheet';

export {
  default as ActionSheet,
  ScrollView as SheetScrollView,
} from 'react-native-actions-sheet';
export { GestureHandlerRootView as GestureRoot } from 'react-native-gesture-handler';

// `sheets` holds a component for each id.
export const SheetHost = ({ sheets }) => (
  <SheetProvider>
    <SheetRegister sheets={sheets} />
  </SheetProvider>
);

export const sheetManager = () => SheetManager;

// A phone's screen reader starts a sheet at its heading, so it needs no name.
export const nameDialog = () => {};
