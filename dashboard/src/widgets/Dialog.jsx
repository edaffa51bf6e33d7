import { Button, Group, Modal, Stack } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { ErrorNotice } from './Notice.jsx';

// Open for as long as it is rendered. The focus then goes back to its opener.
export const Dialog = props => {
  const [opener] = useState(document.activeElement);
  useEffect(() => () => opener.focus({ preventScroll: true }), [opener]);
  return <Modal opened size={520} returnFocus={false} {...props} />;
};

// Closes once `onConfirm` has succeeded, unless it `staysOpen`.
export const ConfirmDialog = ({
  title,
  confirmLabel,
  backLabel = 'Go back',
  tone = 'danger',
  staysOpen,
  onConfirm,
  onClose,
  children,
}) => {
  const { mutate, isPending, error } = useMutation({ mutationFn: onConfirm });
  return (
    <Dialog title={title} onClose={onClose}>
      <Stack>
        {children}
        <ErrorNotice error={error} />
        <Group justify="flex-end" gap={8} mt={8}>
          <Button variant="default" onClick={onClose} data-autofocus>
            {backLabel}
          </Button>
          <Button
            type="submit"
            color={tone}
            loading={isPending}
            onClick={() =>
              mutate(undefined, { onSuccess: staysOpen ? undefined : onClose })
            }
          >
            {confirmLabel}
          </Button>
        </Group>
      </Stack>
    </Dialog>
  );
};
