import { Stack, Text, ThemeIcon } from '@mantine/core';

export const Empty = ({ icon: Icon, tone, title, action, children }) => (
  <Stack align="center" ta="center" gap={8} px="md" py={40}>
    <ThemeIcon variant="light" color={tone} size={56} radius="xl" mb={8}>
      <Icon size={26} />
    </ThemeIcon>
    <Text fw={600}>{title}</Text>
    <Text c="dimmed" size="sm" maw={400} mb={8}>
      {children}
    </Text>
    {action}
  </Stack>
);
