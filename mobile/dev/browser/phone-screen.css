/* Makes the page behave like a phone's screen, and draws the system bars above the app. */

* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

/* A multiline TextInput grows with its text. */
textarea {
  field-sizing: content;
}

html::before,
html::after,
body::before,
body::after {
  position: fixed;
  z-index: 10000; /* A React Native Modal has 9999. */
  pointer-events: none;
}

/* Black on a light backdrop and white on a dark one. The app's StatusBar style has no effect. */
html::after,
body::before,
body::after {
  backdrop-filter: grayscale(1) invert(1) contrast(100);
}

/* Time */
body::before {
  content: '';
  top: 3px;
  left: calc(50% - 16px);
  height: 14px;
  aspect-ratio: 40 / 18;
  mask: url('data:image/svg+xml,<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 40 18"><text x="20" y="15" text-anchor="middle" font-family="Helvetica,Arial" font-size="17" font-weight="600">9:41</text></svg>');
}

/* Signal and battery */
body::after {
  content: '';
  top: 3px;
  right: 6px;
  height: 14px;
  aspect-ratio: 54 / 18;
  mask: url('data:image/svg+xml,<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 54 18" stroke-linecap="round"><path d="M2 13.5v-1.5m5 1.5v-4m5 4v-6.5m5 6.5v-9" stroke="black" stroke-width="3"/><rect x="26.5" y="3" width="24" height="12" rx="3.8" fill="none" stroke="black" opacity=".4"/><rect x="28.5" y="5" width="20" height="8" rx="2.2"/><path d="M52.5 7.5v3" stroke="black" opacity=".4"/></svg>');
}

@media (width > 320px) {
  body::before {
    top: 21px;
    left: 46px;
    height: 18px;
  }

  body::after {
    top: 21px;
    right: 38px;
    height: 18px;
  }

  /* Camera cutout */
  html::before {
    content: '';
    top: 11px;
    left: calc(50% - 60px);
    width: 120px;
    height: 36px;
    border-radius: 18px;
    background: black;
  }

  /* Home indicator */
  html::after {
    content: '';
    bottom: 8px;
    left: calc(50% - 67px);
    width: 134px;
    height: 5px;
    border-radius: 3px;
  }
}
