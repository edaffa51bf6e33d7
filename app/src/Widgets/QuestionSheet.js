import { Button } from './Button.js';
import { Sheet, closeSheet, openSheet } from './Sheet.js';
import { Text } from './Text.js';

// Each answer is the props of a Button. Resolves to the one that was chosen,
// or to undefined.
export const ask = ({ title, text, answers, cancelTitle = 'Cancel' }) =>
  openSheet('question', { title, text, answers, cancelTitle });

// Resolves to whether the agent agreed.
export const askToConfirm = async ({
  confirmTitle,
  kind = 'danger',
  ...question
}) =>
  Boolean(await ask({ ...question, answers: [{ title: confirmTitle, kind }] }));

export const QuestionSheet = ({
  payload: { title, text, answers, cancelTitle },
}) => (
  <Sheet title={title}>
    {text && <Text>{text}</Text>}
    {answers.map(answer => (
      <Button
        key={answer.title}
        {...answer}
        onPress={() => closeSheet('question', answer)}
      />
    ))}
    <Button
      kind="plain"
      title={cancelTitle}
      onPress={() => closeSheet('question')}
    />
  </Sheet>
);
