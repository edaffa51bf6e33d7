import { Button, Group, Stack } from '@mantine/core';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Dialog } from '../widgets/Dialog.jsx';
import { useQueueDialog } from '../widgets/DialogQueue.jsx';
import { Form, FormActions } from '../widgets/Form.jsx';
import { Notice } from '../widgets/Notice.jsx';
import { useAskBeforeUnload } from './useAskBeforeUnload.js';

const FailureDialog = ({ title, error, onClose }) => (
  <Dialog title={title} onClose={onClose}>
    <Stack>
      <Notice tone="danger" title={error.code && 'Nothing was changed'}>
        {Object.values(error.fields ?? {})[0] ?? error.message}
      </Notice>
      <Group justify="flex-end">
        <Button onClick={onClose}>OK</Button>
      </Group>
    </Stack>
  </Dialog>
);

/**
 * A form that ends in a password that is shown once: `issue(values)` gives the
 * props of `Card`. A request cannot be called back, so if the admin has left
 * the form by then, its outcome is shown wherever they are. `ifNoReply(values)`
 * says what may have happened when the server did not answer.
 */
export const IssueDialog = props => {
  const { title, doneTitle, form, issue, ifNoReply, Card, onClose } = props;
  const queueDialog = useQueueDialog();
  const fields = useRef(null);
  const [issued, setIssued] = useState(null);
  const { isDirty, isSubmitting } = form.formState;
  useAskBeforeUnload(isSubmitting);

  // Escape does nothing, so that a stray key cannot lose the password.
  const cardDialog = (card, close) => (
    <Dialog title={doneTitle} size={620} closeOnEscape={false} onClose={close}>
      <Card {...card} onDone={close} />
    </Dialog>
  );
  const showIfLeft = render => !fields.current && queueDialog(render);

  // Nor can the browser's Back lose it, if pressed just as the card appears.
  const isDismissed = useRef(false);
  const dismiss = () => {
    isDismissed.current = true;
    onClose();
  };
  const keepCard = useEffectEvent(() => {
    if (issued && !isDismissed.current) {
      queueDialog(close => cardDialog(issued, close));
    }
  });
  useEffect(() => () => keepCard(), []);

  const save = async values => {
    try {
      const card = await issue(values);
      setIssued(card);
      showIfLeft(close => cardDialog(card, close));
    } catch (cause) {
      const error = cause.code ? cause : new Error(ifNoReply(values));
      showIfLeft(close => (
        <FailureDialog title={title} error={error} onClose={close} />
      ));
      throw error;
    }
  };

  return issued ? (
    cardDialog(issued, dismiss)
  ) : (
    <Dialog
      title={title}
      closeOnEscape={!isDirty && !isSubmitting}
      onClose={onClose}
    >
      <Form form={form} onSave={save}>
        <Stack ref={fields}>{props.children}</Stack>
        <FormActions label={title} onCancel={onClose} />
      </Form>
    </Dialog>
  );
};
