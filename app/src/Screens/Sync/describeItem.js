const KINDS = {
  start: { action: 'Start', icon: 'play' },
  complete: { action: 'Completion', icon: 'checkmark-circle' },
  photo: { action: 'Photo', icon: 'image' },
  removePhoto: { action: 'Photo removal', icon: 'trash' },
  online: { action: 'Going Online', icon: 'toggle' },
  offline: { action: 'Going Offline', icon: 'moon' },
};

// What the agent calls a queued action or photo. `title` also names its task.
export const describeItem = ({ kind, payload, reference }) => {
  const { action, icon } = KINDS[payload?.availability ?? kind];
  return {
    action,
    icon,
    title: reference ? `${action} of ${reference}` : action,
  };
};
