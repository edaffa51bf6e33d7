import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { askToConfirm } from './QuestionSheet.js';

// While `hasUnsavedNote`, leaving the screen asks first. `text` says why.
// The end of a stop has saved the note, so it leaves with no question.
export const useAskBeforeLeaving = (hasUnsavedNote, text) => {
  const navigation = useNavigation();
  usePreventRemove(hasUnsavedNote, async ({ data }) => {
    const mayLeave =
      data.action.payload?.params?.stopEndedAt ||
      (await askToConfirm({
        title: 'Leave without your note?',
        text,
        confirmTitle: 'Discard note',
        cancelTitle: 'Keep writing',
      }));
    if (mayLeave) {
      navigation.dispatch(data.action);
    }
  });
};
