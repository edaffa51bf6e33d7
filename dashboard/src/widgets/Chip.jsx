import { toneStyle } from './tone.js';

export const Chip = ({ tone, icon: Icon, children }) => (
  <span className="chip" style={toneStyle(tone)}>
    <Icon size={14} strokeWidth={2.5} />
    {children}
  </span>
);
