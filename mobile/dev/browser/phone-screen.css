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

/* Black on a light backdrop and white on a dark one. The app's StatusBar style has no effect. */
html::after,
body::before {
  backdrop-filter: grayscale(1) invert(1) contrast(100);
}

/* Time. Quotes and spaces in the mask are percent-encoded so that it survives bundling. */
body::before {
  content: '';
  top: 3px;
  left: calc(50% - 13px);
  height: 13px;
  aspect-ratio: 2;
  mask: url('data:image/svg+xml,<svg%20xmlns=%22http://www.w3.org/2000/svg%22%20viewBox=%220%200%2036%2018%22><text%20y=%2215%22%20font-family=%22Helvetica,Arial%22%20font-size=%2217%22%20font-weight=%22600%22>9:41</text></svg>');
}

@media (width > 320px) {
  body::before {
    top: 21px;
    left: 50px;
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

/* The Switch of react-native-web (a track, a thumb and an input), in the shape of the iOS one. */
div:has(> input[role='switch']) {
  width: 51px !important;
  height: 31px !important;
}

div:has(> input[role='switch']:disabled) {
  opacity: 0.5;
}

div:has(+ div + input[role='switch']) {
  height: 100%;
  border-radius: 16px !important;
}

div:has(+ input[role='switch']) {
  inset: 0 !important;
  width: 27px !important;
  height: 27px !important;
  margin: 2px !important;
  background-color: white !important;
}

div:has(+ input[role='switch']:checked) {
  translate: 20px;
}

/*
 * A covered stack screen keeps its layout, as on a phone. Under the navigator's "display: none",
 * FlashList measures every row as 0 pixels high and mounts thousands of them.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
