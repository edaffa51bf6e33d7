// Sets --ink and --tint, which chips and notices are painted with.
export const toneStyle = tone => ({
  '--ink': `var(--${tone})`,
  '--tint': `var(--${tone}Tint)`,
});
