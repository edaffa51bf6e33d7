// A page cannot ask to keep running once it is hidden.
export const background = {};
