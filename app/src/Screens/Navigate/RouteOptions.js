import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSession } from '../../Hooks/runtime.js';
import { useRouteOptions } from '../../Hooks/useDirections.js';
import { SPACE } from '../../Theme/metrics.js';
import { Banner } from '../../Widgets/Banner.js';
import { SwitchRow } from '../../Widgets/Switch.js';
import { TravelModes } from './TravelModes.js';

const styles = StyleSheet.create({
  options: { gap: SPACE.s, marginTop: SPACE.xs },
});

export const RouteOptions = () => {
  const options = useRouteOptions();
  const session = useSession();
  // A toast would be hidden behind the sheet.
  const [problem, setProblem] = useState(null);
  const save = changes =>
    session.setPreferences(changes).then(() => setProblem(null), setProblem);

  return (
    <View style={styles.options}>
      {problem && <Banner tone="danger" title={problem.message} />}
      <TravelModes
        chosen={options.mode}
        onChoose={travelMode => save({ travelMode })}
      />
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
