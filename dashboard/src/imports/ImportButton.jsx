import { Button } from '@mantine/core';
import { Upload } from 'lucide-react';
import { Link } from 'wouter';

export const ImportButton = () => (
  <Button
    component={Link}
    href="/tasks/import"
    variant="default"
    leftSection={<Upload size={18} />}
  >
    Import
  </Button>
);
