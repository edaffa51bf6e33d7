import { Button } from '@mantine/core';
import { Plus } from 'lucide-react';
import { Link } from 'wouter';

export const NewTaskButton = () => (
  <Button component={Link} href="/tasks/new" leftSection={<Plus size={18} />}>
    New task
  </Button>
);
