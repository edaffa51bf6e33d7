html {
  color-scheme: light dark;
  height: 100%;
  background: light-dark(#d3d6e0, #07090c);
}

/* A phone-width column. The containment keeps sheets and dialogs inside it. */
body {
  /* The navigator sets a height in pixels, and leaves it there at sign-out. */
  height: 100% !important;
  max-width: 480px;
  margin: 0 auto;
  contain: layout paint;
  background: light-dark(#f1f2f7, #12151b);
  box-shadow: 0 0 32px #0003;
}

#root {
  display: flex;
  height: 100%;
}

/* The navigator hides a covered screen with `visibility`, which is inherited,
   so every element would be styled again on the way there and back. */
[data-page] {
  visibility: visible;
  contain: strict;
}

[aria-hidden='true'] [data-page] {
  content-visibility: hidden;
}

/* As on a button. A tap would leave a caret there, for which the browser goes on
   styling the screen while it is covered. */
[role='tab'],
[role='switch'] {
  user-select: none;
}
