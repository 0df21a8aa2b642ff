.phone-frame {
  --screen-radius: 50px;
  position: absolute;
  border-radius: calc(var(--screen-radius) + 12px);
  background: #0b0c18;
  box-shadow:
    inset 0 0 0 2px #4b4d68,
    0 24px 60px rgb(31 33 64 / 32%);
  transform-origin: top left;
}

.phone-frame[data-model='small'] {
  --screen-radius: 12px;
}

.phone-frame iframe {
  display: block;
  border: 0;
  border-radius: var(--screen-radius);
  transition: scale 200ms;
}

/* In the background, the app looks as it does in the app switcher. */
.phone-frame iframe[inert] {
  scale: 0.78;
}
