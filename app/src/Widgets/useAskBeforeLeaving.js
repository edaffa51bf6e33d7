import {
  useNavigation,
  usePreventRemove,
  useRoute,
} from '@react-navigation/native';
import { askToConfirm } from './QuestionSheet.js';

// While `hasUnsavedNote`, leaving the screen asks first. `text` says why.
export const useAskBeforeLeaving = (hasUnsavedNote, text) => {
  const navigation = useNavigation();
  const { key } = useRoute();

  // A tapped notification can open another task on top of the note.
  const returnToNote = () => {
    const { routes, index } = navigation.getState();
    navigation.pop(index - routes.findIndex(route => route.key === key));
  };

  usePreventRemove(hasUnsavedNote, async ({ data: { action } }) => {
    // A screen that ends its stop leaves before it is drawn as saved.
    const isJustSaved =
      action.source === key && action.payload?.params?.stopEndedAt;
    const mayLeave =
      isJustSaved ||
      (await askToConfirm({
        title: 'Leave without your note?',
        text,
        confirmTitle: 'Discard note',
        cancelTitle: 'Keep writing',
      }));
    if (mayLeave) {
      navigation.dispatch(action);
    } else if (!navigation.isFocused()) {
      returnToNote();
    }
  });
};
