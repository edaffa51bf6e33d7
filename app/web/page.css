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

/* The navigator takes a covered screen out of the layout. A list would then
   measure its rows as empty, draw them all, and lose its place. */
#root [style*='display: none'] {
  display: flex !important;
  content-visibility: hidden;
  pointer-events: none;
}
