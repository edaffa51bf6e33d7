import { Anchor, Group, Stack, Text, Title } from '@mantine/core';
import { useDocumentTitle } from '@mantine/hooks';
import { ArrowLeft } from 'lucide-react';
import { useDeferredValue } from 'react';
import { Link } from 'wouter';

export const Page = ({ title, badge, lead, back, actions, children }) => {
  useDocumentTitle(`${title} · Fleet Field`);
  // The title answers the click, and the body follows.
  const showsBody = useDeferredValue(true, false);
  return (
    <Stack>
      <Group justify="space-between" align="flex-end">
        <div>
          {back && (
            <Anchor component={Link} href={back.href} size="sm" fw={600}>
              <Group component="span" display="inline-flex" gap={4} py={8}>
                <ArrowLeft size={16} />
                {back.label}
              </Group>
            </Anchor>
          )}
          <Group gap="sm">
            <Title className="typed">{title}</Title>
            {badge}
          </Group>
          {lead && <Text c="dimmed">{lead}</Text>}
        </div>
        {actions && <Group gap={8}>{actions}</Group>}
      </Group>
      {showsBody && children}
    </Stack>
  );
};
