html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

html {
  color-scheme: light dark;
}

#root {
  display: flex;
}

* {
  scrollbar-color: #8a8e9780 transparent;
  scrollbar-width: thin;
}

:focus-visible {
  outline: 2px solid #3d84ee;
  outline-offset: -2px;
}

/* Fields draw their own focus. */
input:focus-visible,
textarea:focus-visible {
  outline: none;
}

/* Under display: none a covered list measures every row as 0 high and mounts them all. */
#tabs [aria-hidden='true']:has(main) {
  display: flex !important;
  visibility: hidden;
}

article:not(:hover) [data-shown-on-hover]:not(:has(:focus-visible)) {
  opacity: 0;
}
