import { useFormState } from 'react-hook-form';
import { useIsAddingPhotos } from '../../Hooks/useAddPhotos.js';
import { Button } from '../../Widgets/Button.js';

// Submits a stop's last form. It follows the form itself, so that a tap draws
// the button again and not the screen.
export const EndStopButton = ({ task, control, isSaved, title, ...button }) => {
  const isAddingPhotos = useIsAddingPhotos(task);
  const { isSubmitting } = useFormState({ control });
  return (
    <Button
      title={isAddingPhotos ? 'Adding photos' : title}
      busy={isAddingPhotos || isSubmitting || isSaved}
      {...button}
    />
  );
};
