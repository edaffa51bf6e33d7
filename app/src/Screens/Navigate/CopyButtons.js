import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatPin } from '../../../../contract/navigationLinks.js';
import { copyText } from '../../Device/links.js';
import { SPACE } from '../../Theme/metrics.js';
import { Banner } from '../../Widgets/Banner.js';
import { Button } from '../../Widgets/Button.js';

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.s },
  button: { flexGrow: 1 },
});

export const CopyButtons = ({ destination: { pin, address } }) => {
  const [outcome, setOutcome] = useState(null);
  const texts = { address, coordinates: pin && formatPin(pin) };
  const copy = what =>
    copyText(texts[what]).then(
      () => setOutcome({ tone: 'success', title: `Copied the ${what}` }),
      () => setOutcome({ tone: 'danger', title: `Could not copy the ${what}` }),
    );

  return (
    <>
      {outcome && <Banner {...outcome} />}
      <View style={styles.row}>
        {Object.keys(texts)
          .filter(what => texts[what])
          .map(what => (
            <Button
              key={what}
              compact
              kind="secondary"
              title={`Copy ${what}`}
              onPress={() => copy(what)}
              style={styles.button}
            />
          ))}
      </View>
    </>
  );
};
