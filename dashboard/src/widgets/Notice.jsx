import { CircleAlert, CircleCheck, Info, TriangleAlert } from 'lucide-react';
import { toneStyle } from './tone.js';

const ICONS = {
  primary: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
};

export const Notice = ({ tone, title, children }) => {
  const Icon = ICONS[tone];
  return (
    <div
      className="notice"
      style={toneStyle(tone)}
      role={tone === 'danger' ? 'alert' : 'status'}
    >
      <Icon size={20} />
      <div>
        {title && <div className="notice-title">{title}</div>}
        {children}
      </div>
    </div>
  );
};

export const ErrorNotice = ({ error }) =>
  error ? <Notice tone="danger">{error.message}</Notice> : null;
