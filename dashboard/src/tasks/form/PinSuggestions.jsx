import { Box, Button, Group, Text } from '@mantine/core';
import { formatPin } from '../../../../contract/navigationLinks.js';
import { usePinSuggestions } from '../../api/taskLookups.js';

const SOURCES = {
  coordinates: 'From the coordinates',
  link: 'From the map link',
  plus_code: 'From the plus code',
  earlier_task: 'From an earlier task',
  address_file: 'From your address file',
};

const Suggestion = ({ result, text, address, onChoose }) => {
  // A search for other text knows nothing of the flat in the typed address.
  const offersAddress =
    result.address &&
    result.address !== address &&
    ['', text].includes(address);
  return (
    <Group component="li" gap={8}>
      <Box flex="1 1 200px" className="typed">
        <bdi>{result.label}</bdi>
        <div className="note">
          {SOURCES[result.source]} · {formatPin(result)}
        </div>
        {offersAddress && result.address !== result.label && (
          <div className="note">
            The address would be <bdi>{result.address}</bdi>
          </div>
        )}
      </Box>
      {offersAddress && (
        <Button
          variant="outline"
          px="sm"
          onClick={() => onChoose(result, result.address)}
        >
          Use address and pin
        </Button>
      )}
      <Button
        variant={offersAddress ? 'subtle' : 'outline'}
        px="sm"
        onClick={() => onChoose(result, address)}
      >
        Use pin
      </Button>
    </Group>
  );
};

// Nothing is ever picked for the admin: a wrong pin is worse than none.
export const PinSuggestions = ({ text, ...choosing }) => {
  const { data, error } = usePinSuggestions(text);
  if (text === '') {
    return null;
  }
  if (data?.results.length > 0) {
    return (
      <Box component="ul" className="rows" pt={8} aria-label="Suggested pins">
        {data.results.map((result, index) => (
          <Suggestion key={index} result={result} text={text} {...choosing} />
        ))}
      </Box>
    );
  }
  const outcome = error ? (error.fields?.q ?? error.message) : data?.hint;
  return (
    <Text size="sm" c="dimmed" role="status">
      {outcome || 'Looking for a pin…'}
    </Text>
  );
};
