import { useListState } from '@mantine/hooks';
import { createContext, useContext } from 'react';

const QueueContext = createContext(null);

// Gives queueDialog(close => element), which shows a dialog over whichever page
// is open by then.
export const useQueueDialog = () => useContext(QueueContext);

export const DialogQueue = ({ children }) => {
  const [[renderFirst], { append, shift }] = useListState([]);
  return (
    <QueueContext value={append}>
      {children}
      {renderFirst?.(shift)}
    </QueueContext>
  );
};
