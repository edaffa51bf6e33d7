import { useWatch } from 'react-hook-form';
import { Button } from '../../Widgets/Button.js';
import { Row, inRow } from '../../Widgets/Row.js';

const PHRASES = [
  'Handed to recipient',
  'Left with neighbour',
  'Left in a safe place',
  'Left at reception',
];

// One phrase takes the place of another, and what the agent typed is kept.
const withPhrase = (note, phrase) => {
  const earlier = PHRASES.find(other => note.includes(other));
  return earlier
    ? note.replace(earlier, phrase)
    : [phrase, note.trim()].filter(Boolean).join('. ');
};

export const QuickNotes = ({ control, onChange }) => {
  const note = useWatch({ control, name: 'note' });
  return (
    <Row wrap>
      {PHRASES.map(phrase => (
        <Button
          key={phrase}
          small
          kind={note.includes(phrase) ? 'primary' : 'raised'}
          title={phrase}
          onPress={() => onChange(withPhrase(note, phrase))}
          style={inRow.half}
        />
      ))}
    </Row>
  );
};
