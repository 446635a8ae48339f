:root {
  color-scheme: light dark;
  --strip: 32px;
}

body {
  display: grid;
  grid-template: var(--strip) minmax(0, 1fr) / minmax(0, 1fr);
  height: 100dvh;
  margin: 0;
  overflow: hidden;
  background: var(--page);
  -webkit-font-smoothing: antialiased;
}

/* Isolated, so that no sheet or scrim of the app's can rise above the strip. */
#app {
  display: flex;
  flex-direction: column;
  isolation: isolate;
}

.preview {
  color: var(--text);
  font: 15px/20px Geist-Regular;

  :where(h1, h2, p) {
    margin: 0;
    overflow-wrap: anywhere;
  }

  :where(h1, h2) {
    font: 21px/28px SourceSerif4-ExtraBold;
  }

  :where(p) {
    color: var(--soft);
  }
}

.notice {
  display: grid;
  gap: 12px;
  justify-items: center;
  max-width: 320px;
  margin: auto;
  padding: 24px;
  text-align: center;
  text-wrap: balance;

  img {
    width: 72px;
    height: 72px;
    border-radius: 16px;
  }
}
