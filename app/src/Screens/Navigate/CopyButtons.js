import { useState } from 'react';
import { formatPin } from '../../../../contract/navigationLinks.js';
import { copyText } from '../../Device/links.js';
import { Banner } from '../../Widgets/Banner.js';
import { Button } from '../../Widgets/Button.js';
import { Row, inRow } from '../../Widgets/Row.js';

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
      <Row wrap>
        {Object.keys(texts)
          .filter(what => texts[what])
          .map(what => (
            <Button
              key={what}
              compact
              kind="plain"
              title={`Copy ${what}`}
              onPress={() => copy(what)}
              style={inRow.share}
            />
          ))}
      </Row>
    </>
  );
};
