import { useForm } from 'react-hook-form';
import {
  dayFault,
  formatDay,
  startOfDay,
  timeZoneId,
  today,
  tomorrow,
  withCentury,
} from '../../time.js';
import { DayPicker } from '../../widgets/DayInput.jsx';
import { Dialog } from '../../widgets/Dialog.jsx';
import { Field, Form, FormActions } from '../../widgets/Form.jsx';

export const moveTo = date => ({ action: 'move', date, timeZone: timeZoneId });

const resolveDay = values => {
  const day = withCentury(values.day);
  const message =
    dayFault(day) || (day < today() && 'Choose today or a later day');
  return { values: { day }, errors: message ? { day: { message } } : {} };
};

export const MoveDialog = ({ subject, onApply, onClose, children }) => {
  const form = useForm({
    resolver: resolveDay,
    defaultValues: { day: tomorrow() },
  });
  const save = ({ day }) =>
    onApply(moveTo(day), `moved to ${formatDay(startOfDay(day))}`);
  return (
    <Dialog title={`Move ${subject} to a day`} onClose={onClose}>
      <Form form={form} onSave={save}>
        {children}
        <Field
          as={DayPicker}
          name="day"
          label="Day"
          description="The agent and the times of day stay."
          data-autofocus
        />
        <FormActions label="Move" onCancel={onClose} />
      </Form>
    </Dialog>
  );
};
