import { Stack, Text, Title } from '@mantine/core';
import { useDocumentTitle } from '@mantine/hooks';
import { Logo } from '../widgets/Logo.jsx';

export const EntryCard = ({ title, lead, footer, children }) => {
  useDocumentTitle(`${title} · Fleet Field`);
  return (
    <Stack component="main" maw={460} mx="auto" px="md" py="9vh" gap="lg">
      <Stack align="center" gap={8} fz={24} fw={700}>
        <Logo size={64} />
        Fleet Field
      </Stack>
      <Stack className="card" p="xl">
        <div>
          <Title fz={20}>{title}</Title>
          <Text c="dimmed" size="sm" mt={4}>
            {lead}
          </Text>
        </div>
        {children}
      </Stack>
      <Text c="dimmed" size="sm" ta="center">
        {footer}
      </Text>
    </Stack>
  );
};
