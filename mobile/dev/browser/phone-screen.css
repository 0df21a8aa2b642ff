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
body::before {
  position: fixed;
  z-index: 10000; /* A React Native Modal has 9999. */
  pointer-events: none;
}

/* Dark on a light backdrop and light on a dark one. The app's StatusBar style has no effect. */
html::after,
body::before {
  mix-blend-mode: difference;
}

body::before {
  content: '9:41';
  top: 3px;
  left: calc(50% - 12px);
  color: white;
  font: 600 12px / 1.15 var(--system-font);
}

@media (width > 320px) {
  body::before {
    top: 21px;
    left: 50px;
    font-size: 17px;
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
    background: white;
  }
}
