import { toneStyle } from './tone.js';

// For the rows of a list, where there are too many for Button to be quick.
export const SmallButton = ({ tone = 'primary', ...button }) => (
  <button
    type="button"
    className="small-button"
    data-tone={tone}
    style={toneStyle(tone)}
    {...button}
  />
);
