import { lruMemoize } from '@reduxjs/toolkit';
import { useEffect } from 'react';
import { readPhoneNumbers } from '../../../contract/phoneNumbers.js';
import { call, sendText } from '../Device/links.js';
import { useAgent } from '../Hooks/useAccount.js';
import { Button } from './Button.js';
import { ask } from './QuestionSheet.js';
import { Row, inRow } from './Row.js';
import { attempt } from './Toast.js';

const WAYS = {
  Call: { icon: 'call', open: call },
  Text: { icon: 'chatbubble', open: sendText },
};

// Reading is slow, and each screen of a stop asks for the same few numbers.
const readCached = lruMemoize(readPhoneNumbers, { maxSize: 20 });

export const usePhoneNumbers = typed => readCached(typed, useAgent().country);

const READ_AHEAD_MS = 200;

// Reads a task's numbers in a quiet moment, so that its detail opens sooner.
export const useNumbersReadAhead = ({ recipientPhone, senderPhone }) => {
  const { country, companyPhone } = useAgent();
  useEffect(() => {
    const read = () =>
      [recipientPhone, senderPhone, companyPhone].forEach(typed =>
        readCached(typed, country),
      );
    const timer = setTimeout(read, READ_AHEAD_MS);
    return () => clearTimeout(timer);
  }, [recipientPhone, senderPhone, companyPhone, country]);
};

const summaryOf = numbers =>
  numbers.length > 1 ? `${numbers.length} numbers` : numbers[0].shown;

// `way` is Call or Text. Shows the number that it uses, and asks which if there
// are several. With none, there is no button.
const PhoneButton = ({ way, party, numbers, isBrief }) => {
  const { icon, open } = WAYS[way];
  const title = `${way} ${party}`;
  const look = { icon, kind: 'secondary' };

  const press = async () => {
    const choices = numbers.map(({ shown, dial }) => ({
      ...look,
      title: shown,
      dial,
    }));
    const chosen =
      choices.length > 1 ? await ask({ title, answers: choices }) : choices[0];
    if (chosen) {
      await attempt(
        open(chosen.dial),
        `This device could not ${way.toLowerCase()} ${chosen.title}.`,
      );
    }
  };

  return (
    numbers.length > 0 && (
      <Button
        compact
        label={title}
        {...(isBrief ? { title: way } : { title, note: summaryOf(numbers) })}
        onPress={press}
        style={inRow.share}
        {...look}
      />
    )
  );
};

export const CallSenderButton = ({ task }) => (
  <PhoneButton
    way="Call"
    party="sender"
    numbers={usePhoneNumbers(task.senderPhone)}
  />
);

export const RecipientButtons = ({ task }) => {
  const numbers = usePhoneNumbers(task.recipientPhone);
  return (
    numbers.length > 0 && (
      <Row wrap>
        <PhoneButton way="Call" party="recipient" numbers={numbers} />
        <PhoneButton isBrief way="Text" party="recipient" numbers={numbers} />
      </Row>
    )
  );
};

export const useOfficeNumbers = () => usePhoneNumbers(useAgent().companyPhone);

export const CallOfficeButton = () => (
  <PhoneButton way="Call" party="office" numbers={useOfficeNumbers()} />
);
