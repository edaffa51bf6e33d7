import { Button, Group, Stack, Textarea, TextInput } from '@mantine/core';
import { MapPin } from 'lucide-react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { formatPin } from '../../../../contract/navigationLinks.js';
import { Chip } from '../../widgets/Chip.jsx';
import { Field } from '../../widgets/Form.jsx';
import { Notice } from '../../widgets/Notice.jsx';
import { NavigationLinks } from '../NavigationLinks.jsx';
import { PinSuggestions } from './PinSuggestions.jsx';
import { pinInForce } from './taskValues.js';

export const LocationFields = () => {
  const { setValue } = useFormContext();
  const address = useWatch({ name: 'address' }).trim();
  const { field } = useController({ name: 'pin' });
  const pasted = useWatch({ name: 'pinSearch' });
  const pin = pinInForce({ pin: field.value, address });

  const choose = ({ lat, lng }, forAddress) => {
    if (forAddress !== address) {
      setValue('address', forAddress, { shouldValidate: true });
    }
    field.onChange({ lat, lng, address: forAddress });
    setValue('pinSearch', '', { shouldValidate: true });
  };

  return (
    <>
      <Field
        as={Textarea}
        name="address"
        label="Address"
        withAsterisk
        aria-required
        rows={2}
        resize="vertical"
        dir="auto"
        onBlur={() => pin?.address === '' && choose(pin, address)}
      />
      {field.value && !pin && (
        <Notice tone="warning" title="The old pin will be removed">
          You changed the address. Choose a new pin below, or the agent will
          navigate by the address text.
          <Group mt="xs">
            <Button
              variant="default"
              onClick={() => choose(field.value, address)}
            >
              Same place: keep the pin
            </Button>
          </Group>
        </Notice>
      )}
      <Stack gap="xs" p="md" bg="var(--page)" bdrs={8}>
        {pin && (
          <Group justify="space-between" gap={8}>
            <Chip tone="success" icon={MapPin}>
              Pinned at {formatPin(pin)}
            </Chip>
            <Button
              variant="subtle"
              px="sm"
              onClick={() => field.onChange(null)}
            >
              Remove pin
            </Button>
          </Group>
        )}
        <Field
          as={TextInput}
          name="pinSearch"
          label={pin ? 'Find another pin' : 'Find a pin'}
          placeholder="Coordinates, map link or plus code"
          description={
            !pin &&
            'Optional. Without a pin, the agent’s app searches for the address.'
          }
          autoComplete="off"
        />
        <PinSuggestions
          text={pasted.trim() || (pin ? '' : address)}
          address={address}
          onChoose={choose}
        />
        {(pin || address) && <NavigationLinks place={{ ...pin, address }} />}
      </Stack>
    </>
  );
};
