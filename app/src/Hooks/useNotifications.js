import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useRuntime, useSession } from './runtime.js';
import { usePreferences } from './useAccount.js';

// Calls `open(taskId)` for each tapped notification, and `open(null)` for one
// about no single task. Taps wait until this is mounted.
export const useTaskToOpen = open => {
  const notifications = useSession()?.notifications;
  const onOpen = useEffectEvent(open);
  useEffect(
    () => notifications?.onOpen(({ taskId }) => onOpen(taskId)),
    [notifications],
  );
};

export const useNotificationSettings = () => {
  const { device } = useRuntime();
  const { notifier, links } = device;
  const { battery } = notifier;
  const session = useSession();
  const { data, refetch } = useQuery({
    queryKey: ['notificationSettings'],
    queryFn: async () => ({
      allowed: await notifier.isAllowed(),
      batteryRestricted: battery && (await battery.isRestricted()),
    }),
    initialData: { allowed: true, batteryRestricted: false },
  });
  // Both are changed in the phone's settings, outside the app.
  useEffect(() => device.onForeground(() => refetch()), [device, refetch]);

  return {
    ...data,
    canRunInBackground: 'plainService' in device.background,
    onlyWhileOnline: usePreferences().backgroundOnlyWhileOnline,
    setOnlyWhileOnline: backgroundOnlyWhileOnline =>
      session.setPreferences({ backgroundOnlyWhileOnline }),
    openBatterySettings: () => battery.openSettings(),
    // Asks first, for as long as the system will still show its question.
    openSettings: async () =>
      (await notifier.requestPermission()) ? refetch() : links.openSettings(),
    sendTest: async () => session.notifications.sendTest(),
  };
};
