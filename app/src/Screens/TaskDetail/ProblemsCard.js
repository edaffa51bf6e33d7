import { Fragment } from 'react';
import { View } from 'react-native';
import { labelOfProblem } from '../../../../contract/taskStates.js';
import { Card, Divider } from '../../Widgets/Card.js';
import { IconDisc } from '../../Widgets/IconDisc.js';
import { Row, inRow } from '../../Widgets/Row.js';
import { iconOfProblem } from '../../Widgets/taskChips.js';
import { Text } from '../../Widgets/Text.js';
import { formatTime } from '../../Widgets/wording.js';
import { PhotoStrip } from '../Proof/PhotoStrip.js';

// Every problem that any agent has reported on the task, the latest first.
export const ProblemsCard = ({ task, today }) =>
  task.problems.length > 0 && (
    <Card title="Problems reported">
      {[...task.problems].reverse().map((problem, index) => (
        <Fragment key={problem.id}>
          {index > 0 && <Divider />}
          <Row>
            <IconDisc icon={iconOfProblem(problem)} tone="warning" size={40} />
            <View style={inRow.fill}>
              <Text variant="strong">{labelOfProblem(problem)}</Text>
              <Text variant="small" color="mutedText">
                {formatTime(problem.at, today)}
              </Text>
            </View>
          </Row>
          {problem.note && <Text selectable>{problem.note}</Text>}
          {problem.photos.length > 0 && (
            <PhotoStrip
              task={task}
              photos={problem.photos}
              noun="Problem photo"
            />
          )}
        </Fragment>
      ))}
    </Card>
  );
