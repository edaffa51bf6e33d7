import {
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { phone } from '../../testing/phone.js';
import DateField from './DateField';

const AFTERNOON = new Date(2026, 2, 14, 15, 30);
const pressButton = name =>
  fireEvent.press(screen.getByRole('button', { name }));

const pick = {
  android(date) {
    phone.system.pickedDate = date;
    pressButton('From');
  },
  ios(date) {
    pressButton('From');
    if (date) {
      const calendar = screen.UNSAFE_getByProps({ display: 'inline' });
      fireEvent(calendar, 'valueChange', {}, date);
    }
    pressButton(date ? 'Done' : 'Cancel');
  },
}[phone.platform];

test('a chosen day is given as its local midnight, and Cancel gives nothing', async () => {
  const onChange = jest.fn();
  render(
    <DateField
      label="From"
      value={null}
      minimumDate={null}
      onChange={onChange}
    />,
  );
  pick(null);
  await new Promise(setImmediate);
  pick(AFTERNOON);
  await waitFor(() =>
    expect(onChange.mock.calls).toEqual([[new Date(2026, 2, 14)]]),
  );
});
