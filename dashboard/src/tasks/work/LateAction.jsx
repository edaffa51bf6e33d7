import { labelOfProblem } from '../../../../contract/taskStates.js';
import { DoneAt } from './DoneAt.jsx';

const WORDING = {
  start: () => 'started it',
  complete: () => 'completed it',
  problem: action => `reported a problem: ${labelOfProblem(action)}`,
};

export const lateCompletionsOf = task =>
  task.lateWork.actions.filter(({ kind }) => kind === 'complete');

export const LateAction = ({ action }) => (
  <div>
    <b>
      <bdi>{action.agentName}</bdi> {WORDING[action.kind](action)}
    </b>
    <div className="note">
      <DoneAt {...action} />
    </div>
    <bdi className="typed">{action.note}</bdi>
  </div>
);
