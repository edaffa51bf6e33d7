import { Stack } from '@mantine/core';
import { Card } from '../../widgets/Card.jsx';
import { Photos } from '../work/Photos.jsx';
import { Problem } from '../work/Problem.jsx';

export const ProblemsCard = ({ problems }) => (
  <Card title="Problems">
    <ol className="rows">
      {problems.map(problem => (
        <Stack key={problem.id} component="li" gap={8}>
          <Problem problem={problem} />
          <Photos photos={problem.photos} kind="Problem photo" />
        </Stack>
      ))}
    </ol>
  </Card>
);
