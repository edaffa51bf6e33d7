import './taskForm.css';
import { Stack, Text, Textarea, TextInput } from '@mantine/core';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTaskWithReference } from '../../api/taskLookups.js';
import { Card } from '../../widgets/Card.jsx';
import { ConfirmDialog } from '../../widgets/Dialog.jsx';
import { Form, FormActions } from '../../widgets/Form.jsx';
import { Notice } from '../../widgets/Notice.jsx';
import { AssigneeFields } from '../AssigneeFields.jsx';
import { CustomerInput } from './CustomerInput.jsx';
import { LocationFields } from './LocationFields.jsx';
import { PhoneField } from './PhoneField.jsx';
import { SenderCard } from './SenderCard.jsx';
import { TaskField } from './TaskField.jsx';
import { WindowFields } from './WindowFields.jsx';

const ReferenceField = ({ task }) => {
  const reference = useWatch({ name: 'reference' }).trim();
  const other = useTaskWithReference(reference, task?.id);
  return (
    <TaskField
      name="reference"
      placeholder={task?.reference ?? 'Generated if left empty'}
      warning={
        other && `Already in use, on the task for ${other.recipientName}`
      }
    />
  );
};

// `task` is the one being edited. A new task has none.
export const TaskForm = ({
  task,
  draft,
  notice,
  alternative,
  onSave,
  onCancel,
}) => {
  const [isLeaving, setIsLeaving] = useState(false);
  const RecipientInput = task ? TextInput : CustomerInput;
  return (
    <>
      {draft.wasRestored && (
        <Notice tone="primary">
          This is what you had typed and not yet saved. Cancel discards it.
        </Notice>
      )}
      <Form form={draft.form} onSave={onSave}>
        <div className="columns" style={{ '--side': '440px' }}>
          <Stack>
            <Card title="Recipient">
              <div className="field-row">
                <TaskField
                  as={RecipientInput}
                  name="recipientName"
                  withAsterisk
                  aria-required
                  autoFocus
                />
                <PhoneField as={RecipientInput} name="recipientPhone" />
              </div>
              <LocationFields />
            </Card>
            <SenderCard />
          </Stack>
          <Card title="Job">
            {!task && <AssigneeFields />}
            <WindowFields />
            <TaskField
              as={Textarea}
              name="remarks"
              rows={3}
              resize="vertical"
            />
            <ReferenceField task={task} />
          </Card>
        </div>
        <div className="card form-foot">
          {notice}
          <FormActions
            label="Save"
            alternative={alternative}
            onCancel={() => (draft.exists() ? setIsLeaving(true) : onCancel())}
          />
        </div>
      </Form>
      {isLeaving && (
        <ConfirmDialog
          title="Discard what you typed?"
          confirmLabel="Discard"
          backLabel="Keep editing"
          onConfirm={onCancel}
          onClose={() => setIsLeaving(false)}
        >
          <Text>It has not been saved.</Text>
        </ConfirmDialog>
      )}
    </>
  );
};
