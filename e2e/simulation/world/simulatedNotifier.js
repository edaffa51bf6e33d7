// The phone's notification tray.
export const createNotifier = () => {
  const shown = [];
  return {
    shown,
    requestPermission: async () => true,
    show: async notification => {
      shown.push(notification);
    },
    clearAll: async () => {
      shown.length = 0;
    },
    clear: async id => {
      shown.splice(0, Infinity, ...shown.filter(other => other.id !== id));
    },
    onTap: () => () => {},
    service: false,
  };
};
