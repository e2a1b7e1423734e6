html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
}

* {
  scrollbar-width: none;
}

/* The status bar and the home indicator. The filter draws them white on a dark screen and black on a light one. */
body::before,
body::after {
  backdrop-filter: grayscale(1) invert(1) contrast(100);
  content: '';
  pointer-events: none;
  position: fixed;
  z-index: 10000;
}

body::before {
  height: 20px;
  inset: 15px 0 auto;
  mask: url('/status-bar.svg') center / contain no-repeat;
}

body::after {
  border-radius: 3px;
  height: 5px;
  inset: auto calc(50% - 67px) 8px;
}

/* Matches SMALL_PHONE_MAX_WIDTH in simulated-safe-area.js. */
@media (max-width: 359px) {
  body::before {
    top: 0;
  }

  body::after {
    display: none;
  }
}

/* A multiline TextInput grows with its text on a phone. */
textarea {
  field-sizing: content;
}
