:root {
  color-scheme: light dark;
  --surface: light-dark(#fff, #1b1e38);
  --surface-muted: light-dark(#f1ebe2, #2e3254);
  --text: light-dark(#1f2140, #f3f0ea);
  --text-muted: light-dark(#63647a, #a9abc4);
  --primary: light-dark(#3b3f8f, #b9bcff);
  --primary-soft: light-dark(#e8e8f8, #2c3060);
}

.preview-page {
  position: relative;
  display: flex;
  flex: 1;
  flex-wrap: wrap;
  place-content: safe center;
  align-items: center;
  gap: 32px 64px;
  padding: 24px;
  overflow: auto;
  background: linear-gradient(
    light-dark(#dcdcf3, #0e1024),
    light-dark(#faf0e8, #1c1d44) 60%,
    light-dark(#fbdcc2, #3a3264)
  );
  color: var(--text);
  font:
    15px / 1.4 Figtree_400Regular,
    sans-serif;
}

.preview-panel {
  display: grid;
  flex: 1 1 300px;
  grid-template-columns: repeat(auto-fit, minmax(260px, 1fr));
  gap: 14px;
  max-width: 620px;
}

.preview-panel > header,
.preview-panel > :last-child {
  grid-column: 1 / -1;
}

.preview-panel h1 {
  margin: 0;
  font:
    42px / 1.1 Newsreader_500Medium,
    serif;
}

.preview-panel header p {
  margin: 4px 0 8px;
  color: var(--text-muted);
}

.preview-panel a {
  color: var(--primary);
  white-space: nowrap;
}
