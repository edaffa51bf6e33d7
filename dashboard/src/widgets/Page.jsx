import { Anchor, Group, Stack, Text, Title } from '@mantine/core';
import { useDocumentTitle } from '@mantine/hooks';
import { ArrowLeft } from 'lucide-react';
import { Link } from 'wouter';

export const Page = ({ title, badge, lead, back, actions, children }) => {
  useDocumentTitle(`${title} · Fleet Field`);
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
        {actions && (
          <Group gap={8} className="page-actions">
            {actions}
          </Group>
        )}
      </Group>
      {children}
    </Stack>
  );
};
