import { useSession } from '../../Hooks/runtime.js';
import { askToConfirm } from '../../Widgets/QuestionSheet.js';
import { attempt } from '../../Widgets/Toast.js';

const QUESTION = {
  title: 'Remove this photo?',
  text: 'It will no longer be part of the proof, and cannot be brought back.',
  confirmTitle: 'Remove photo',
};

export const useRemovePhoto = () => {
  const session = useSession();
  return async (task, photoId) =>
    (await askToConfirm(QUESTION)) &&
    attempt(session.removePhoto(task, photoId));
};
