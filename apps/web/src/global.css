@import '@fontsource/geist/400.css';
@import '@fontsource/geist/500.css';
@import '@fontsource/geist/600.css';
@import '@fontsource/geist-mono/500.css';
@import '@fontsource/space-grotesk/600.css';

:root {
  color-scheme: dark light;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

body,
#splash {
  background: light-dark(#ffffff, #09090b);
}

body {
  overflow: hidden;
  -webkit-font-smoothing: antialiased;
}

#root {
  display: flex;
}

#splash {
  position: fixed;
  inset: 0;
  display: grid;
  place-content: center;
  place-items: center;
  padding: 20px;
  font-family: Geist, sans-serif;
}

:where(:focus-visible) {
  outline: 2px solid light-dark(#87570a, #e0ac4f);
  outline-offset: 2px;
}

/* Inactive screens stay mounted. This takes their controls out of the tab order. */
[aria-hidden='true'] :is(main, nav) {
  visibility: hidden;
}

/* Makes focus and screen readers follow OrderedListCell's order. */
:has(> [style*='reading-order']) {
  reading-flow: source-order;
}
