import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../Theme/metrics.js';
import { PhoneButton, usePhoneNumbers } from '../../Widgets/PhoneButtons.js';
import { Row } from '../../Widgets/Row.js';
import { Text } from '../../Widgets/Text.js';
import { Highlight } from './Highlight.js';

const styles = StyleSheet.create({ buttons: { marginTop: SPACE.s } });

// `party` is 'recipient' or 'sender'.
export const Contact = ({ task, party }) => {
  const fields = [`${party}Name`, `${party}Phone`];
  const [name, phone] = fields.map(field => task[field]);
  const numbers = usePhoneNumbers(phone);
  const isRecipient = party === 'recipient';
  return (
    <Highlight task={task} fields={fields}>
      <View>
        <Text selectable variant={isRecipient ? 'title' : 'strong'}>
          {name ?? 'No name given'}
        </Text>
        {phone !== numbers[0]?.shown && (
          <Text selectable color="mutedText">
            {phone ?? 'No phone number'}
          </Text>
        )}
        {numbers.length > 0 && (
          <Row wrap style={styles.buttons}>
            <PhoneButton way="Call" party={party} numbers={numbers} />
            {isRecipient && (
              <PhoneButton
                way="Text"
                party={party}
                numbers={numbers}
                title="Text"
                note={undefined}
              />
            )}
          </Row>
        )}
      </View>
    </Highlight>
  );
};
