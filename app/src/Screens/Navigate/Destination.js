import { StyleSheet, View } from 'react-native';
import { formatPin } from '../../../../contract/navigationLinks.js';
import { SPACE } from '../../Theme/metrics.js';
import { Chip } from '../../Widgets/Chip.js';
import { Text } from '../../Widgets/Text.js';

const styles = StyleSheet.create({
  destination: { gap: SPACE.s },
  precision: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.s,
    rowGap: SPACE.xs,
  },
});

export const Destination = ({ destination: { pin, address }, isPickup }) => (
  <View style={styles.destination}>
    <View>
      {isPickup && (
        <Text variant="label" color="mutedText">
          Sender's address
        </Text>
      )}
      <Text variant="strong" numberOfLines={4}>
        {address}
      </Text>
    </View>
    <View style={styles.precision}>
      {pin ? (
        <Chip tone="success" icon="location" label="Exact pin" />
      ) : (
        <Chip tone="warning" icon="search" label="Address search" />
      )}
      <Text variant="small" color="mutedText">
        {pin ? formatPin(pin) : 'Check the place it finds'}
      </Text>
    </View>
  </View>
);
