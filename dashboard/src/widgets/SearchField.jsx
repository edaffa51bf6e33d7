import { TextInput } from '@mantine/core';
import { useDebouncedCallback } from '@mantine/hooks';
import { Search } from 'lucide-react';
import { useState } from 'react';
import { LIMITS } from '../../../contract/limits.js';

const PAUSE_MS = 200;

// Reports the text once typing pauses, and follows a `value` changed elsewhere.
export const SearchField = ({ value, onSearch, ...input }) => {
  const [typed, setTyped] = useState(null);
  const report = useDebouncedCallback(text => {
    onSearch(text);
    setTyped(null);
  }, PAUSE_MS);
  return (
    <TextInput
      type="search"
      leftSection={<Search size={18} />}
      maxLength={LIMITS.name}
      value={typed ?? value}
      onChange={({ target }) => {
        setTyped(target.value);
        report(target.value);
      }}
      {...input}
    />
  );
};
