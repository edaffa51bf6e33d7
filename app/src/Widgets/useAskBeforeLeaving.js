import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { askToConfirm } from './QuestionSheet.js';

// While `hasUnsavedNote`, leaving the screen asks first. `text` says why.
export const useAskBeforeLeaving = (hasUnsavedNote, text) => {
  const navigation = useNavigation();
  usePreventRemove(hasUnsavedNote, async ({ data }) => {
    const discards = await askToConfirm({
      title: 'Leave without your note?',
      text,
      confirmTitle: 'Discard note',
      cancelTitle: 'Keep writing',
    });
    if (discards) {
      navigation.dispatch(data.action);
    }
  });
};
