import { useMemo } from 'react';
import { readPhoneNumbers } from '../../../contract/phoneNumbers.js';
import { call, sendText } from '../Device/links.js';
import { useAgent } from '../Hooks/useAccount.js';
import { Button } from './Button.js';
import { ask } from './QuestionSheet.js';
import { inRow } from './Row.js';
import { attempt } from './Toast.js';

const WAYS = {
  Call: { icon: 'call', open: call },
  Text: { icon: 'chatbubble', open: sendText },
};

export const usePhoneNumbers = typed => {
  const { country } = useAgent();
  return useMemo(() => readPhoneNumbers(typed, country), [typed, country]);
};

// `way` is Call or Text. Shows the number that it uses, and asks which if there
// are several. With none, there is no button.
export const PhoneButton = ({ way, party, numbers, ...button }) => {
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
        title={title}
        label={title}
        note={
          numbers.length > 1 ? `${numbers.length} numbers` : numbers[0].shown
        }
        onPress={press}
        style={inRow.share}
        {...look}
        {...button}
      />
    )
  );
};

export const CallOfficeButton = props => (
  <PhoneButton
    way="Call"
    party="office"
    numbers={usePhoneNumbers(useAgent().companyPhone)}
    {...props}
  />
);
