import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { TRAVEL_MODES } from '../../../../contract/navigationLinks.js';
import { useSession } from '../../Hooks/runtime.js';
import { SPACE } from '../../Theme/metrics.js';
import { Banner } from '../../Widgets/Banner.js';
import { ChoiceChip } from '../../Widgets/Chip.js';
import { SwitchRow } from '../../Widgets/Switch.js';

const MODE_ICONS = {
  car: 'car',
  motorbike: 'speedometer',
  bicycle: 'bicycle',
  foot: 'walk',
};

const styles = StyleSheet.create({
  options: { gap: SPACE.s, marginTop: SPACE.xs },
  modes: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.s },
  mode: { flexGrow: 1, minWidth: '45%' },
});

export const RouteOptions = ({ options }) => {
  const session = useSession();
  // A toast would be hidden behind the sheet.
  const [problem, setProblem] = useState(null);
  const save = changes =>
    session.setPreferences(changes).then(() => setProblem(null), setProblem);

  return (
    <View style={styles.options}>
      {problem && <Banner tone="danger" title={problem.message} />}
      <View role="radiogroup" aria-label="Travel mode" style={styles.modes}>
        {Object.entries(TRAVEL_MODES).map(([travelMode, label]) => (
          <ChoiceChip
            key={travelMode}
            label={label}
            icon={MODE_ICONS[travelMode]}
            chosen={travelMode === options.mode}
            onPress={() => save({ travelMode })}
            style={styles.mode}
          />
        ))}
      </View>
      <View>
        <SwitchRow
          label="Avoid tolls"
          value={options.avoidTolls}
          onChange={avoidTolls => save({ avoidTolls })}
        />
        <SwitchRow
          label="Avoid highways"
          value={options.avoidHighways}
          onChange={avoidHighways => save({ avoidHighways })}
        />
      </View>
    </View>
  );
};
