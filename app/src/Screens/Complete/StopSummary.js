import { View } from 'react-native';
import { oneLine } from '../../../../contract/navigationLinks.js';
import { Card } from '../../Widgets/Card.js';
import { Fact, IconLine } from '../../Widgets/Facts.js';
import { Text } from '../../Widgets/Text.js';

// An agent can reach the end of a stop without having read its detail.
export const StopSummary = ({ task, children }) => (
  <Card title={task.reference}>
    <View>
      <Text variant="heading">{task.recipientName}</Text>
      <IconLine icon="location-outline">{oneLine(task.address)}</IconLine>
    </View>
    {task.remarks && <Fact label="Remarks">{task.remarks}</Fact>}
    {children}
  </Card>
);
