import { useWatch } from 'react-hook-form';
import { countCharacters } from '../../../../contract/fields.js';
import { LIMITS } from '../../../../contract/limits.js';
import { Field } from '../../Widgets/Field.js';

export const useHasNote = control =>
  useWatch({ control, name: 'note', compute: note => note.trim() !== '' });

export const NoteField = ({ control, ...field }) => {
  const typed = useWatch({ control, name: 'note' }).trim();
  return (
    <Field
      multiline
      control={control}
      name="note"
      label="Note"
      counter={`${countCharacters(typed)} of ${LIMITS.note}`}
      hint="Optional"
      {...field}
    />
  );
};
