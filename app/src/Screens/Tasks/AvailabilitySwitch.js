import { useId } from 'react';
import { View } from 'react-native';
import { countOf } from '../../../../contract/messages.js';
import { useSession } from '../../Hooks/runtime.js';
import { useAvailability, useSyncWarning } from '../../Hooks/useSync.js';
import { useCountUnfinished } from '../../Hooks/useTaskRows.js';
import { RADIUS, SPACE } from '../../Theme/metrics.js';
import { themedStyles } from '../../Theme/theme.js';
import { HEADER_TEXT } from '../../Widgets/Header.js';
import { Icon } from '../../Widgets/Icon.js';
import { Row, inRow } from '../../Widgets/Row.js';
import { SwitchTrack } from '../../Widgets/Switch.js';
import { Text } from '../../Widgets/Text.js';
import { attempt, showToast } from '../../Widgets/Toast.js';
import { Touchable } from '../../Widgets/Touchable.js';

const STATES = {
  online: {
    title: 'Online',
    confirmed: 'Confirmed · on duty',
    lastKnown: 'On duty when last synced',
    next: 'offline',
  },
  offline: {
    title: 'Offline',
    confirmed: 'Confirmed · resting',
    lastKnown: 'Resting when last synced',
    next: 'online',
  },
};

const useStyles = themedStyles(palette => ({
  panel: {
    paddingHorizontal: 12,
    paddingVertical: SPACE.s,
    borderRadius: RADIUS,
    backgroundColor: palette.headerWell,
  },
  note: { gap: SPACE.xs },
  online: { backgroundColor: palette.online },
}));

const warnOf = ({ inProgress, unsent }) => {
  const text = [
    inProgress > 0 &&
      `You still have ${countOf(inProgress, 'task')} in progress.`,
    unsent > 0 &&
      `${countOf(unsent, 'change')} not sent yet. The app keeps trying.`,
  ]
    .filter(Boolean)
    .join(' ');
  if (text) {
    showToast('Offline, with work unfinished', 'warning', text);
  }
};

export const AvailabilitySwitch = () => {
  const styles = useStyles();
  const session = useSession();
  const noteId = useId();
  const { availability, isConfirmed } = useAvailability();
  const isCurrent = !useSyncWarning();
  const countUnfinished = useCountUnfinished();
  const { title, confirmed, lastKnown, next } = STATES[availability];
  const isOnline = availability === 'online';
  const sentNote = isCurrent ? confirmed : lastKnown;
  const note = isConfirmed ? sentNote : 'Not confirmed yet';
  const noteColor = isConfirmed ? 'onHeaderMuted' : 'onHeaderWarning';

  const toggle = async () => {
    const unfinished = countUnfinished();
    if ((await attempt(session.setAvailability(next))) && isOnline) {
      warnOf(unfinished);
    }
  };

  return (
    <Touchable
      role="switch"
      label="Availability"
      aria-checked={isOnline}
      aria-describedby={noteId}
      accessibilityHint={`${title}. ${note}`}
      onPress={toggle}
      style={styles.panel}
    >
      <Row>
        <View style={inRow.fill}>
          <Text variant="heading" color="onHeader" {...HEADER_TEXT}>
            {title}
          </Text>
          <Row style={styles.note}>
            <Icon
              name={
                isConfirmed && isCurrent ? 'checkmark-done' : 'time-outline'
              }
              color={noteColor}
              size={16}
            />
            <Text
              id={noteId}
              variant="small"
              color={noteColor}
              style={inRow.fill}
              {...HEADER_TEXT}
              numberOfLines={2}
            >
              {note}
            </Text>
          </Row>
        </View>
        <SwitchTrack value={isOnline} onStyle={styles.online} />
      </Row>
    </Touchable>
  );
};
