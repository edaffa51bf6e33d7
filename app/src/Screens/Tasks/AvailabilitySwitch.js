import { useId } from 'react';
import { View } from 'react-native';
import { useSession } from '../../Hooks/runtime.js';
import { useAvailability } from '../../Hooks/useSync.js';
import { RADIUS, SPACE } from '../../Theme/metrics.js';
import { themedStyles } from '../../Theme/theme.js';
import { HEADER_TEXT } from '../../Widgets/Header.js';
import { Icon } from '../../Widgets/Icon.js';
import { Row, inRow } from '../../Widgets/Row.js';
import { SwitchTrack } from '../../Widgets/Switch.js';
import { Text } from '../../Widgets/Text.js';
import { attempt } from '../../Widgets/Toast.js';
import { Touchable } from '../../Widgets/Touchable.js';

const STATES = {
  online: {
    title: 'Online',
    confirmed: 'Confirmed · on duty',
    next: 'offline',
  },
  offline: {
    title: 'Offline',
    confirmed: 'Confirmed · resting',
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

export const AvailabilitySwitch = () => {
  const styles = useStyles();
  const session = useSession();
  const noteId = useId();
  const { availability, isConfirmed } = useAvailability();
  const { title, confirmed, next } = STATES[availability];
  const isOnline = availability === 'online';
  const note = isConfirmed ? confirmed : 'Not confirmed yet';
  const noteColor = isConfirmed ? 'onHeaderMuted' : 'onHeaderWarning';

  return (
    <Touchable
      role="switch"
      label="Availability"
      aria-checked={isOnline}
      aria-describedby={noteId}
      accessibilityHint={`${title}. ${note}`}
      onPress={() => attempt(session.setAvailability(next))}
      style={styles.panel}
    >
      <Row>
        <View style={inRow.fill}>
          <Text variant="heading" color="onHeader" {...HEADER_TEXT}>
            {title}
          </Text>
          <Row style={styles.note}>
            <Icon
              name={isConfirmed ? 'checkmark-done' : 'time-outline'}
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
