import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../Theme/metrics.js';
import {
  CallSenderButton,
  RecipientButtons,
  usePhoneNumbers,
} from '../../Widgets/PhoneButtons.js';
import { Text } from '../../Widgets/Text.js';
import { Highlight } from './Highlight.js';

const PARTIES = {
  recipient: { variant: 'title', Buttons: RecipientButtons },
  sender: { variant: 'strong', Buttons: CallSenderButton },
};

const styles = StyleSheet.create({ contact: { gap: SPACE.s } });

// The phone is also shown as it was typed, if that says more than the button.
export const Contact = ({ task, party }) => {
  const { variant, Buttons } = PARTIES[party];
  const fields = [`${party}Name`, `${party}Phone`];
  const [name, phone] = fields.map(field => task[field]);
  const [first] = usePhoneNumbers(phone);
  return (
    <Highlight task={task} fields={fields}>
      <View style={styles.contact}>
        <View>
          <Text selectable variant={variant}>
            {name ?? 'No name given'}
          </Text>
          {phone !== first?.shown && (
            <Text selectable color="mutedText">
              {phone ?? 'No phone number'}
            </Text>
          )}
        </View>
        <Buttons task={task} />
      </View>
    </Highlight>
  );
};
