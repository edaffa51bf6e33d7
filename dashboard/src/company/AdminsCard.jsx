import { Button, Text } from '@mantine/core';
import { Plus, UserRound } from 'lucide-react';
import { useState } from 'react';
import { useAdmin } from '../api/account.js';
import { useAdmins } from '../api/company.js';
import { Card } from '../widgets/Card.jsx';
import { IconRow } from '../widgets/IconRow.jsx';
import { Loaded } from '../widgets/Loaded.jsx';
import { AddAdminDialog, RemoveAdminDialog } from './AdminDialogs.jsx';

export const AdminsCard = () => {
  const ownId = useAdmin().data?.id;
  const [isAdding, setIsAdding] = useState(false);
  const [removing, setRemoving] = useState(null);
  const list = admins => (
    <>
      <ul className="rows">
        {admins.map(admin => (
          <IconRow
            key={admin.id}
            icon={UserRound}
            name={admin.email}
            notes={admin.id === ownId ? ['You'] : []}
            action={admins.length > 1 && 'Remove'}
            onAction={() => setRemoving(admin)}
          />
        ))}
      </ul>
      {admins.length === 1 && (
        <Text c="dimmed" size="sm">
          Add a second admin, who can let you back in if you forget your
          password.
        </Text>
      )}
    </>
  );
  return (
    <Card
      title="Admins"
      action={
        <Button
          variant="light"
          leftSection={<Plus size={18} />}
          onClick={() => setIsAdding(true)}
        >
          Add admin
        </Button>
      }
    >
      <Loaded query={useAdmins()}>{list}</Loaded>
      {isAdding && <AddAdminDialog onClose={() => setIsAdding(false)} />}
      {removing && (
        <RemoveAdminDialog
          admin={removing}
          isSelf={removing.id === ownId}
          onClose={() => setRemoving(null)}
        />
      )}
    </Card>
  );
};
