@font-face {
  font-family: 'UnifrakturMaguntia';
  src: url('../../src/assets/fonts/UnifrakturMaguntia.ttf');
}
@font-face {
  font-family: 'Newsreader-Bold';
  src: url('../../src/assets/fonts/Newsreader-Bold.ttf');
}
@font-face {
  font-family: 'PTSerif-Regular';
  src: url('../../src/assets/fonts/PTSerif-Regular.ttf');
}
@font-face {
  font-family: 'PTSerif-Italic';
  src: url('../../src/assets/fonts/PTSerif-Italic.ttf');
}
@font-face {
  font-family: 'PTSerif-Bold';
  src: url('../../src/assets/fonts/PTSerif-Bold.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

/* A sideways stroke must not turn into the browser's own back gesture. */
html {
  overscroll-behavior: none;
}

#root {
  display: flex;
  flex-direction: column;
}

/* What the operating system would draw on a phone: share sheets, store dialogs, notifications. */
.system {
  max-width: min(360px, 80vw);
  border: 1px solid gray;
  border-radius: 12px;
  font: 15px/1.4 system-ui;
  overflow-wrap: anywhere;
}
.system p {
  white-space: pre-wrap;
}
.system button {
  min-height: 44px;
  margin: 4px 8px 0 0;
  padding: 0 16px;
  font: inherit;
}

.pulsing {
  animation: pulse 0.8s infinite alternate;
}
@keyframes pulse {
  to {
    opacity: 0.5;
  }
}
