import { Group, Stack, Title } from '@mantine/core';

export const Card = ({ title, action, children }) => (
  <Stack component="section" aria-label={title} className="card" p="lg">
    <Group justify="space-between">
      <Title order={2}>{title}</Title>
      {action}
    </Group>
    {children}
  </Stack>
);
