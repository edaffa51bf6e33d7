import { StyleSheet, View } from 'react-native';
import { PILL, TONES } from '../Theme/metrics.js';
import { useTints } from './Chip.js';
import { Icon } from './Icon.js';

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: PILL },
});

// An icon on a tinted disc that is `size` points across.
export const IconDisc = ({ icon, tone = 'primary', size }) => {
  const box = { width: size, height: size };
  return (
    <View style={[styles.disc, box, useTints()[tone]]}>
      <Icon name={icon} color={TONES[tone].textColor} size={size / 2} />
    </View>
  );
};
