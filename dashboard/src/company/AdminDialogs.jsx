import { zodResolver } from '@hookform/resolvers/zod';
import { Text } from '@mantine/core';
import { useForm } from 'react-hook-form';
import { newAdminBody } from '../../../contract/companySchemas.js';
import { EmailField } from '../account/SignInFields.jsx';
import { addAdmin, removeAdmin } from '../api/company.js';
import { IssueDialog } from '../credentials/IssueDialog.jsx';
import { SignInCard } from '../credentials/SignInCard.jsx';
import { ConfirmDialog } from '../widgets/Dialog.jsx';

const AdminCard = ({ admin, password, onDone }) => (
  <SignInCard
    name="Dashboard admin"
    lines={[
      { label: 'Email', value: admin.email, className: 'secret' },
      { label: 'Temporary password', value: password, className: 'secret' },
      {
        label: 'Open the dashboard',
        value: location.origin + import.meta.env.BASE_URL,
      },
    ]}
    steps={['After signing in, choose Change password in the top right menu.']}
    onDone={onDone}
  />
);

export const AddAdminDialog = ({ onClose }) => {
  const form = useForm({
    resolver: zodResolver(newAdminBody),
    defaultValues: { email: '' },
  });
  return (
    <IssueDialog
      title="Add admin"
      doneTitle="Admin added"
      form={form}
      issue={addAdmin}
      ifNoReply={({ email }) =>
        `No reply came, so ${email} may have been added. If they are in Admins, remove them and add them again to get a card.`
      }
      Card={AdminCard}
      onClose={onClose}
    >
      <Text>
        They can do all that you can. No email is sent: you get a card with
        their password to hand over.
      </Text>
      <EmailField autoComplete="off" data-autofocus />
    </IssueDialog>
  );
};

export const RemoveAdminDialog = ({ admin, isSelf, onClose }) => (
  <ConfirmDialog
    title={isSelf ? 'Remove yourself?' : `Remove ${admin.email}?`}
    confirmLabel="Remove"
    onConfirm={() => removeAdmin(admin.id)}
    onClose={onClose}
  >
    <Text>
      {isSelf ? 'You' : 'They'} are signed out at once and cannot sign in again.
      Tasks and agents stay as they are.
    </Text>
  </ConfirmDialog>
);
