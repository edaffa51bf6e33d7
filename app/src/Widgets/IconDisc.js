import { View } from 'react-native';
import { PILL, TONES } from '../Theme/metrics.js';
import { useTints } from './Chip.js';
import { Icon } from './Icon.js';

// An icon on a tinted disc that is `size` points across.
export const IconDisc = ({ icon, tone = 'primary', size }) => {
  const disc = { padding: size / 4, borderRadius: PILL };
  return (
    <View style={[disc, useTints()[tone]]}>
      <Icon name={icon} color={TONES[tone].ink} size={size / 2} />
    </View>
  );
};
