const KINDS = {
  start: { title: 'Start', icon: 'play' },
  complete: { title: 'Completion', icon: 'checkmark-circle' },
  photo: { title: 'Photo', icon: 'image' },
  removePhoto: { title: 'Photo removal', icon: 'trash' },
};
const AVAILABILITY = {
  online: { title: 'Going Online', icon: 'toggle' },
  offline: { title: 'Going Offline', icon: 'toggle-outline' },
};

// What the agent calls a queued action or photo.
export const describeItem = ({ kind, payload, reference }) =>
  kind === 'availability'
    ? AVAILABILITY[payload.availability]
    : { ...KINDS[kind], title: `${KINDS[kind].title} of ${reference}` };
