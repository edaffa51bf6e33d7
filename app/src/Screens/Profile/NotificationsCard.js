import { Platform } from 'react-native';
import { useNotificationSettings } from '../../Hooks/useNotifications.js';
import { Banner } from '../../Widgets/Banner.js';
import { Button } from '../../Widgets/Button.js';
import { Card } from '../../Widgets/Card.js';
import { Chip } from '../../Widgets/Chip.js';
import { inRow } from '../../Widgets/Row.js';
import { SwitchRow } from '../../Widgets/Switch.js';
import { Text } from '../../Widgets/Text.js';
import { attempt } from '../../Widgets/Toast.js';

const ON = { label: 'On', tone: 'success', icon: 'notifications' };
const OFF = { label: 'Off', tone: 'warning', icon: 'notifications-off' };

const WHEN_THEY_COME = {
  android: 'You are told of new and changed tasks, also in the background.',
  ios: 'An iPhone is told of new and changed tasks only while Fleet Field is open. It catches up when you come back.',
  web: 'You are told of new and changed tasks while this tab is open.',
};

export const NotificationsCard = () => {
  const settings = useNotificationSettings();
  const { allowed } = settings;
  return (
    <Card title="Notifications" aside={<Chip {...(allowed ? ON : OFF)} />}>
      <Text variant="small">
        {allowed
          ? WHEN_THEY_COME[Platform.OS]
          : 'Tasks still update while the app is open, but nothing will tell you.'}
      </Text>
      {settings.canRunInBackground && (
        <SwitchRow
          label="Background only while Online"
          hint="Saves battery, once started tasks are done and sent"
          value={settings.onlyWhileOnline}
          onChange={value => attempt(settings.setOnlyWhileOnline(value))}
        />
      )}
      {settings.batteryRestricted && (
        <Banner
          tone="warning"
          icon="battery-half"
          text="Battery saving can hold notifications back. Let Fleet Field run unrestricted."
        >
          <Button
            compact
            kind="raised"
            title="Open battery settings"
            onPress={() => attempt(settings.openBatterySettings())}
            style={inRow.share}
          />
        </Banner>
      )}
      <Button
        compact
        kind="secondary"
        title={allowed ? 'Send a test notification' : 'Allow notifications'}
        onPress={() =>
          attempt(allowed ? settings.sendTest() : settings.openSettings())
        }
      />
    </Card>
  );
};
