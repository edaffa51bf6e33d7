import { useSession } from '../../Hooks/runtime.js';
import { ConfirmSheet } from '../../Widgets/Sheet.js';
import { attempt } from '../../Widgets/Toast.js';

export const RemovePhotoSheet = ({ task, photoId, onClose }) => {
  const session = useSession();
  return (
    <ConfirmSheet
      title="Remove this photo?"
      text="It will no longer be part of the proof, and cannot be brought back."
      confirmTitle="Remove photo"
      onConfirm={() => {
        onClose();
        attempt(session.removePhoto(task, photoId));
      }}
      onClose={onClose}
    />
  );
};
