import { TextInput } from '@mantine/core';
import { FIELD_LABELS } from '../../../../contract/taskStates.js';
import { Field } from '../../widgets/Form.jsx';

// A `warning` is shown in place of the description, and does not stop a save.
export const TaskField = ({ warning, description, ...props }) => (
  <Field
    as={TextInput}
    label={FIELD_LABELS[props.name]}
    autoComplete="off"
    dir="auto"
    description={
      warning ? (
        <span className="warning-text" role="status">
          {warning}
        </span>
      ) : (
        description
      )
    }
    {...props}
  />
);
