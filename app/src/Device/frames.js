// A phone draws on a thread of its own, so no script holds up a frame.
export const afterNextFrame = () => {};
