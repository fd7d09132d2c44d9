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
  color-scheme: light dark;
}
body {
  margin: 0;
  background: light-dark(#e2e8f0, #05070b);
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
  gap: 32px;
}

.phone {
  display: flex;
  width: 390px;
  height: min(844px, 100dvh - 32px);
  flex: none;
  overflow: hidden;
  border-radius: 24px;
  box-shadow:
    0 0 0 1px #7c8a9e55,
    0 12px 32px #0002;
}
.phone[inert] {
  opacity: 0.35;
}
/* A phone draws neither focus rings on text fields nor permanent scrollbars. */
.phone :is(input, textarea) {
  outline: none;
}
.phone * {
  scrollbar-width: none;
}

.panel {
  width: 620px;
  max-height: calc(100dvh - 32px);
  overflow-y: auto;
}
.panel-sections {
  columns: 280px;
  gap: 12px;
}
.panel section {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 8px;
  margin-bottom: 12px;
  padding: 12px;
  border-radius: 12px;
  background: light-dark(#fff, #171c26);
  break-inside: avoid;
}
.panel h2 {
  margin: 0;
  font: 11px Inter-Bold;
  letter-spacing: 0.8px;
  text-transform: uppercase;
}
.panel :is(p, ul) {
  margin: 0;
  padding: 0;
  list-style: none;
}
.panel ul {
  max-height: 320px;
  overflow-y: auto;
}
.panel :is(label, .controls) {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 6px;
}
.panel :is(button, select, input:not([type='checkbox']), textarea) {
  min-width: 0;
  padding: 5px 8px;
  border: 1px solid #7c8a9e88;
  border-radius: 6px;
  background: light-dark(#f8fafc, #2a2f3c);
  color: inherit;
  font: inherit;
}
.panel :is(input:not([type='checkbox']), textarea) {
  flex: 1;
}
.panel :is(button, summary) {
  cursor: pointer;
  text-align: left;
}
.panel details {
  padding: 4px 0;
}
.panel details label {
  margin: 4px 0;
}
.panel-toggle {
  display: none;
}

@media (width < 760px) {
  .phone {
    width: 100%;
    height: 100dvh;
    border-radius: 0;
  }
  .panel {
    position: fixed;
    inset: 0;
    display: none;
    width: auto;
    max-height: none;
    padding: 12px;
    background: light-dark(#e2e8f0, #05070b);
  }
  .panel.open {
    display: block;
  }
  .panel-toggle {
    position: fixed;
    top: 45%;
    right: 0;
    display: block;
    padding: 8px 0;
    border: 0;
    border-radius: 6px 0 0 6px;
    background: #7c8a9e55;
    color: inherit;
    font-size: 10px;
    writing-mode: vertical-rl;
  }
}
