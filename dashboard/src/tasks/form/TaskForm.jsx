import { Stack, Text, Textarea, TextInput } from '@mantine/core';
import { useState } from 'react';
import { useLocation } from 'wouter';
import { FIELD_LABELS } from '../../../../contract/taskStates.js';
import { timeZone } from '../../time.js';
import { Card } from '../../widgets/Card.jsx';
import { ConfirmDialog } from '../../widgets/Dialog.jsx';
import { Field, Form, FormActions } from '../../widgets/Form.jsx';
import { Notice } from '../../widgets/Notice.jsx';
import { useWithFilters } from '../useWithFilters.js';
import { LocationFields } from './LocationFields.jsx';

const TaskField = props => (
  <Field
    as={TextInput}
    label={FIELD_LABELS[props.name]}
    autoComplete="off"
    dir="auto"
    {...props}
  />
);

const TimeField = props => (
  <TaskField type="datetime-local" max="9998-12-31T23:59" {...props} />
);

// `onSave` gives the saved task, or nothing if the form must stay open.
export const TaskForm = ({
  draft,
  cancelPath,
  referenceHint,
  assignee,
  notice,
  saveLabel = 'Save',
  onSave,
}) => {
  const [, navigate] = useLocation();
  const withFilters = useWithFilters();
  const [isLeaving, setIsLeaving] = useState(false);
  const leaveFor = path => {
    draft.discard();
    navigate(withFilters(path), { replace: true });
  };
  const save = async body => {
    const task = await onSave(body);
    if (task) {
      leaveFor(`/tasks/${task.id}`);
    }
  };

  return (
    <>
      {draft.wasRestored && (
        <Notice tone="primary">
          This is what you had typed and not yet saved. Cancel discards it.
        </Notice>
      )}
      <Form form={draft.form} onSave={save}>
        <div className="columns">
          <Stack>
            <Card title="Recipient">
              <div className="field-row">
                <TaskField
                  name="recipientName"
                  withAsterisk
                  aria-required
                  autoFocus
                />
                <TaskField name="recipientPhone" type="tel" />
              </div>
              <LocationFields />
            </Card>
            <Card title="Sender">
              <div className="field-row">
                <TaskField name="senderName" />
                <TaskField name="senderPhone" type="tel" />
              </div>
              <TaskField as={Textarea} name="senderAddress" rows={2} />
            </Card>
          </Stack>
          <Card title="Job">
            {assignee}
            <div className="field-row">
              <TimeField name="windowStart" label="Window start" />
              <TimeField
                name="windowEnd"
                label="Window end"
                description={`Times are in this browser’s zone, ${timeZone}.`}
              />
            </div>
            <TaskField
              as={Textarea}
              name="remarks"
              rows={4}
              resize="vertical"
            />
            <TaskField name="reference" placeholder={referenceHint} />
          </Card>
        </div>
        <div className="card form-foot">
          {notice}
          <FormActions
            label={saveLabel}
            onCancel={() =>
              draft.exists() ? setIsLeaving(true) : leaveFor(cancelPath)
            }
          />
        </div>
      </Form>
      {isLeaving && (
        <ConfirmDialog
          title="Discard what you typed?"
          confirmLabel="Discard"
          backLabel="Keep editing"
          onConfirm={() => leaveFor(cancelPath)}
          onClose={() => setIsLeaving(false)}
        >
          <Text>It has not been saved.</Text>
        </ConfirmDialog>
      )}
    </>
  );
};
