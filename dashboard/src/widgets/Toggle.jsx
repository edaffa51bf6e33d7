export const Toggle = ({ isOn, onChange, children }) => (
  <button
    type="button"
    className="toggle"
    aria-pressed={isOn}
    onClick={() => onChange(!isOn)}
  >
    {children}
  </button>
);
