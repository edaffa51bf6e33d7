import { useNavigation } from '@react-navigation/native';
import { countOf } from '../../../../contract/messages.js';
import { useHasFailed, useStuckWork } from '../../Hooks/useSync.js';
import { Banner } from '../../Widgets/Banner.js';
import { Button } from '../../Widgets/Button.js';
import { FAILED, PENDING } from '../../Widgets/taskChips.js';
import { formatTime } from '../../Widgets/wording.js';

export const StuckWorkBanner = () => {
  const navigation = useNavigation();
  const stuck = useStuckWork();
  const { tone, icon } = useHasFailed() ? FAILED : PENDING;
  return (
    stuck && (
      <Banner
        slim
        tone={tone}
        icon={icon}
        title={`${countOf(stuck.count, 'change')} not sent`}
        text={`Waiting since ${formatTime(stuck.since)}`}
        aside={
          <Button
            compact
            kind="raised"
            title="View"
            label="View unsent work"
            onPress={() => navigation.navigate('Sync')}
          />
        }
      />
    )
  );
};
