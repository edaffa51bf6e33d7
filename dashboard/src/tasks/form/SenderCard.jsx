import { Textarea } from '@mantine/core';
import { useFormContext, useWatch } from 'react-hook-form';
import { SENDER_FIELDS } from '../../../../contract/taskStates.js';
import { useLastSender } from '../../api/taskLookups.js';
import { Card } from '../../widgets/Card.jsx';
import { SmallButton } from '../../widgets/SmallButton.jsx';
import { PhoneField } from './PhoneField.jsx';
import { TaskField } from './TaskField.jsx';

const LastSenderButton = () => {
  const { setValue } = useFormContext();
  const sender = useLastSender();
  const isBlank = useWatch({ name: SENDER_FIELDS }).every(text => !text);
  const fillIn = () =>
    SENDER_FIELDS.forEach(name => setValue(name, sender[name] ?? ''));
  return (
    sender &&
    isBlank && (
      <div className="last-sender">
        <SmallButton onClick={fillIn}>
          <span className="one-line">
            Use last sender:{' '}
            <bdi>{SENDER_FIELDS.map(name => sender[name]).find(Boolean)}</bdi>
          </span>
        </SmallButton>
      </div>
    )
  );
};

export const SenderCard = () => (
  <Card title="Sender" action={<LastSenderButton />}>
    <div className="field-row">
      <TaskField name="senderName" />
      <PhoneField name="senderPhone" />
    </div>
    <TaskField as={Textarea} name="senderAddress" rows={2} />
  </Card>
);
