html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

html {
  color-scheme: light dark;
  scrollbar-color: #8a8e9780 transparent;
}

#root {
  display: flex;
}

* {
  scrollbar-width: thin;
}

/* Text fields draw their own focus, and a whole screen needs none. */
:focus-visible {
  outline: none;
}

/* The inner line parts the ring from a filled button. */
:focus-visible:not(:read-write, main, aside) {
  outline: 2px solid #3d84ee;
  outline-offset: -2px;
  box-shadow: inset 0 0 0 3.5px #ffffff;
}

/* A switch's own input is invisible. */
:focus-within:has(> [role='switch']:focus-visible) {
  border-radius: 12px;
  outline: 2px solid #3d84ee;
  outline-offset: 3px;
}

#skip:not(:focus-within) {
  clip-path: inset(50%);
}

/* Under display: none a covered list measures every row as 0 high and mounts them all. */
#tabs [aria-hidden='true']:has(main) {
  display: flex !important;
  visibility: hidden;
}

article:not(:hover) [data-shown-on-hover]:not(:has(:focus-visible)) {
  opacity: 0;
}
