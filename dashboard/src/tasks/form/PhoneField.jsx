import { useDebouncedValue } from '@mantine/hooks';
import { useWatch } from 'react-hook-form';
import { readPhoneNumbers } from '../../../../contract/phoneNumbers.js';
import { useAdmin } from '../../api/account.js';
import { TaskField } from './TaskField.jsx';

const PAUSE_MS = 800;

// Shows what the agent's Call button will dial.
export const PhoneField = props => {
  const country = useAdmin().data?.country;
  const typed = useWatch({ name: props.name }).trim();
  // A number that is still being typed gets no warning.
  const [settled] = useDebouncedValue(typed, PAUSE_MS);
  const numbers = readPhoneNumbers(typed, country).map(({ shown }) => shown);
  return (
    <TaskField
      type="tel"
      description={numbers.length > 0 && `Dials ${numbers.join(' or ')}`}
      warning={
        typed &&
        typed === settled &&
        numbers.length === 0 &&
        'No number here can be dialled'
      }
      {...props}
    />
  );
};
