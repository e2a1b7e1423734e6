:root {
  --background: light-dark(#e7ecf5, #080e1c);
  --border: light-dark(#d3dcec, #2b3959);
  --on-primary: light-dark(#ffffff, #0c1426);
  --primary: light-dark(#1a54c4, #8fb6ff);
  --primary-tint: light-dark(#e3ecfb, #1d3260);
  --surface: light-dark(#ffffff, #17223b);
  --text: light-dark(#12213f, #f1f5fc);
  --text-secondary: light-dark(#4b5b7a, #aebbd4);

  color-scheme: light dark;
}

body {
  align-items: center;
  background: var(--background);
  box-sizing: border-box;
  color: var(--text);
  display: flex;
  font:
    14px/20px -apple-system,
    'Segoe UI',
    Roboto,
    Arial,
    sans-serif;
  gap: 32px;
  justify-content: center;
  margin: 0;
  height: 100vh;
  overflow: clip;
  padding: 0 16px;
}

iframe {
  background: var(--surface);
  border: 10px solid #0e1b38;
  border-radius: 54px;
  box-shadow:
    0 0 0 2px #4b5b7a,
    0 24px 60px rgb(18 33 63 / 25%);
  flex: none;
  height: 844px;
  /* Shrinks to fit a short window. tan(atan2(a, b)) is a / b as a plain number. */
  scale: min(1, tan(atan2(100vh, 896px)));
  width: 390px;
}

aside {
  flex: 0 1 680px;
  max-height: 100vh;
  overflow-y: auto;
}

header {
  align-items: center;
  display: flex;
  gap: 12px;
  margin: 24px 0 16px;
}

h1 {
  font-size: 22px;
  line-height: 26px;
  margin: 0;
}

h1 small {
  color: var(--text-secondary);
  display: block;
  font-size: 14px;
  font-weight: 400;
  line-height: 18px;
}
