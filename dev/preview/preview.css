@font-face {
  font-family: Inter-Regular;
  src: url('../../src/assets/fonts/Inter-Regular.ttf');
}
@font-face {
  font-family: Inter-Medium;
  src: url('../../src/assets/fonts/Inter-Medium.ttf');
}
@font-face {
  font-family: Inter-SemiBold;
  src: url('../../src/assets/fonts/Inter-SemiBold.ttf');
}
@font-face {
  font-family: Inter-Bold;
  src: url('../../src/assets/fonts/Inter-Bold.ttf');
}
@font-face {
  font-family: Ionicons;
  src: url('../../node_modules/@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');
}

:root {
  --page: light-dark(#e2e8f0, #05070b);

  color-scheme: light dark;
}
body {
  margin: 0;
  background: var(--page);
  color: light-dark(#1d283a, #e7ebef);
  font:
    13px/1.4 Inter-Regular,
    sans-serif;
}
#root {
  display: flex;
  height: 100dvh;
  align-items: center;
  justify-content: center;
}

.phone {
  position: relative;
  display: flex;
  width: 390px;
  height: min(844px, 100dvh - 32px);
  flex: none;
  margin: 0 16px;
  overflow: hidden;
  border-radius: 24px;
  box-shadow:
    0 0 0 1px #7c8a9e55,
    0 12px 32px #0002;
}
.phone[inert] {
  opacity: 0.35;
}
.status-bar,
.home-indicator {
  position: absolute;
  pointer-events: none;
  /* Turns white into a color that contrasts with the screen below. */
  mix-blend-mode: difference;
}
.status-bar {
  inset: 0 28px auto;
  display: flex;
  align-items: center;
  gap: 6px;
  color: white;
  font: 15px Inter-SemiBold;
}
.status-bar time {
  flex: 1;
}
.home-indicator {
  inset: auto 33% 7px;
  height: 5px;
  border-radius: 3px;
  background: white;
}
/* A phone draws neither focus rings on text fields nor permanent scrollbars. */
.phone :is(input, textarea) {
  outline: none;
}
.phone * {
  scrollbar-width: none;
}
/* A multiline input grows with its text on a phone. */
.phone textarea {
  field-sizing: content;
}

@media (width < 760px) {
  .phone {
    width: 100%;
    height: 100dvh;
    margin: 0;
    border-radius: 0;
  }
}
