import { Box, Button, Group, ThemeIcon } from '@mantine/core';

// An item of a `rows` list, with a button if `action` labels one.
export const IconRow = ({
  icon: Icon,
  tone,
  name,
  notes,
  action,
  onAction,
}) => (
  <Group component="li" wrap="nowrap">
    <ThemeIcon variant="light" color={tone} size={40}>
      <Icon size={20} />
    </ThemeIcon>
    <Box flex={1} miw={0} className="typed">
      {name}
      {notes.map(note => (
        <div key={note} className="note">
          {note}
        </div>
      ))}
    </Box>
    {action && (
      <Button
        variant="subtle"
        aria-label={`${action} ${name}`}
        onClick={onAction}
      >
        {action}
      </Button>
    )}
  </Group>
);
