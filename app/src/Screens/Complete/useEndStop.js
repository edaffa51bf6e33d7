import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useNotices, useTaskSyncState } from '../../Hooks/useSync.js';
import { Banner } from '../../Widgets/Banner.js';
import { attempt, showInToast } from '../../Widgets/Toast.js';
import { SAVED_FOR_ADMIN } from '../Proof/EndedBanner.js';

const UNAPPLIED = { saved: SAVED_FOR_ADMIN, sent: 'Sent to your admin' };

// Follows the work while it shows, so it is green only once the admin has it all.
const Outcome = ({ taskId, wording }) => {
  const wasOvertaken = useNotices().some(({ id }) => id === taskId);
  const { saved, sent } = wasOvertaken ? UNAPPLIED : wording;
  const looks = {
    sending: { icon: 'cloud-upload', title: `${saved}, sending now` },
    waiting: { tone: 'warning', title: `${saved}, pending sync` },
    failed: { tone: 'danger', title: `${saved}, but not sent` },
    sent: { tone: 'success', title: sent },
  };
  return <Banner {...looks[useTaskSyncState(taskId)]} />;
};

// Gives `end(saving)`, which waits for a stop's last step to be saved, says how
// far it has got, and returns to the next stop. `wording` is { saved, sent }.
export const useEndStop = ({ task, ending }, wording) => {
  const navigation = useNavigation();
  const [isSaved, setSaved] = useState(false);

  const end = async saving => {
    if (await attempt(saving)) {
      showInToast(
        <Outcome taskId={task.id} wording={ending ? UNAPPLIED : wording} />,
      );
      setSaved(true);
      navigation.popTo('Tasks', { stopEndedAt: Date.now() });
    }
  };
  return { end, isSaved };
};
