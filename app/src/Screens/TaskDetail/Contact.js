import { View } from 'react-native';
import { call } from '../../Device/links.js';
import { IconButton } from '../../Widgets/Button.js';
import { Row, inRow } from '../../Widgets/Row.js';
import { Text } from '../../Widgets/Text.js';
import { attempt } from '../../Widgets/Toast.js';
import { Highlight } from './Highlight.js';

// `party` is 'recipient' or 'sender'.
export const Contact = ({ task, party }) => {
  const fields = [`${party}Name`, `${party}Phone`];
  const [name, phone] = fields.map(field => task[field]);
  return (
    <Highlight task={task} fields={fields}>
      <Row>
        <View style={inRow.fill}>
          <Text selectable variant={party === 'recipient' ? 'title' : 'strong'}>
            {name ?? 'No name given'}
          </Text>
          <Text selectable color="mutedText">
            {phone ?? 'No phone number'}
          </Text>
        </View>
        {phone && (
          <IconButton
            tinted
            icon="call"
            label={`Call ${party}`}
            onPress={() =>
              attempt(call(phone), `This device could not call ${phone}.`)
            }
          />
        )}
      </Row>
    </Highlight>
  );
};
