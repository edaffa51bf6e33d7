import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAgent } from '../../Hooks/useAccount.js';
import { SPACE } from '../../Theme/metrics.js';
import { HEADER_TEXT, HeaderBackground } from '../../Widgets/Header.js';
import { IconDisc } from '../../Widgets/IconDisc.js';
import { Row, inRow } from '../../Widgets/Row.js';
import { Text } from '../../Widgets/Text.js';
import { Touchable } from '../../Widgets/Touchable.js';
import { WaitingCount } from '../Sync/WaitingCount.js';
import { AvailabilitySwitch } from './AvailabilitySwitch.js';

const styles = StyleSheet.create({
  header: { padding: SPACE.m, paddingTop: SPACE.s, gap: SPACE.s },
  top: { gap: SPACE.xs },
  start: { textAlign: 'left' },
  profile: { padding: SPACE.xs, marginRight: -SPACE.xs },
});

export const TasksHeader = memo(() => {
  const navigation = useNavigation();
  const { name, companyName } = useAgent();
  const onBlue = { ...HEADER_TEXT, style: styles.start };
  return (
    <HeaderBackground>
      <View style={styles.header}>
        <Row style={styles.top}>
          <View style={inRow.fill}>
            <Text role="heading" variant="title" color="onHeader" {...onBlue}>
              {name}
            </Text>
            <Text variant="small" color="onHeaderMuted" {...onBlue}>
              {companyName}
            </Text>
          </View>
          <WaitingCount />
          <Touchable
            label="Profile"
            onPress={() => navigation.navigate('Profile')}
            style={styles.profile}
          >
            <IconDisc icon="person" size={40} />
          </Touchable>
        </Row>
        <AvailabilitySwitch />
      </View>
    </HeaderBackground>
  );
});
