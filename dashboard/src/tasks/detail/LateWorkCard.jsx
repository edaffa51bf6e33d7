import { Text } from '@mantine/core';
import { Card } from '../../widgets/Card.jsx';
import { LateAction } from '../work/LateAction.jsx';
import { Photos } from '../work/Photos.jsx';

export const LateWorkCard = ({ lateWork: { actions, photos } }) => (
  <Card title="Unapplied work">
    <Text c="dimmed" size="sm">
      An agent did this, but the task was cancelled, reassigned or already
      completed. It does not count as proof.
    </Text>
    {actions.length > 0 && (
      <ol className="rows">
        {actions.map((action, index) => (
          <li key={index}>
            <LateAction action={action} />
          </li>
        ))}
      </ol>
    )}
    <Photos photos={photos} kind="Unapplied photo" />
  </Card>
);
