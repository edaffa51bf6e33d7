import { Box, Button, Group, Text } from '@mantine/core';
import { useDebouncedValue } from '@mantine/hooks';
import { formatPin } from '../../../../contract/navigationLinks.js';
import { usePinSuggestions } from '../../api/tasks.js';

const PAUSE_MS = 250;
const SOURCES = {
  coordinates: { origin: 'From the coordinates' },
  link: { origin: 'From the map link' },
  plus_code: { origin: 'From the plus code' },
  earlier_task: { origin: 'From an earlier task', isAddress: true },
  address_file: { origin: 'From your address file', isAddress: true },
};

const Suggestion = ({ result, address, onChoose }) => {
  const { origin, isAddress } = SOURCES[result.source];
  const offersAddress = isAddress && result.label !== address;
  return (
    <Group component="li" gap={8}>
      <Box flex="1 1 200px" className="typed">
        <bdi>{result.label}</bdi>
        <div className="note">
          {origin} · {formatPin(result)}
        </div>
      </Box>
      {offersAddress && (
        <Button
          variant="outline"
          px="sm"
          onClick={() => onChoose(result, result.label)}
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
  const [settled] = useDebouncedValue(text, PAUSE_MS);
  const { data, error } = usePinSuggestions(settled);
  if (text === '') {
    return null;
  }
  if (settled === text && data?.results.length > 0) {
    return (
      <Box component="ul" className="rows" pt={8} aria-label="Suggested pins">
        {data.results.map((result, index) => (
          <Suggestion key={index} result={result} {...choosing} />
        ))}
      </Box>
    );
  }
  const outcome = error ? (error.fields?.q ?? error.message) : data?.hint;
  return (
    <Text size="sm" c="dimmed" role="status">
      {(settled === text && outcome) || 'Looking for a pin…'}
    </Text>
  );
};
