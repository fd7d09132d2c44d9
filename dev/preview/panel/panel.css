.panel {
  --border: light-dark(#d5dce6, #343b4a);
  --card: light-dark(#fff, #171c26);
  --fill: light-dark(#f1f5f9, #2a2f3c);
  --primary: #2463eb;

  box-sizing: border-box;
  width: 720px;
  height: 100dvh;
  padding: 0 16px 24px;
  overflow-wrap: anywhere;
  overflow-y: auto;
}
.panel-sections {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(290px, 100%), 1fr));
  gap: 12px;
}
.panel section {
  display: flex;
  flex-direction: column;
  gap: 8px;
  padding: 14px;
  border-radius: 12px;
  background: var(--card);
}
.panel dialog {
  position: fixed;
  inset: 0;
  width: min(380px, 100vw - 32px);
  max-height: 80dvh;
  padding: 0;
  overflow-y: auto;
  border: 0;
  border-radius: 12px;
  box-shadow: 0 0 0 100vmax #0007;
  color: inherit;
  visibility: visible;
  white-space: pre-wrap;
}

/* Text */
.panel h1 {
  margin: 24px 0 10px;
  font: 17px Inter-Bold;
}
.panel :is(h2, strong) {
  font: 14px Inter-SemiBold;
}
.panel :is(h2, p, ul, dd) {
  margin: 0;
}
.panel .hint {
  color: light-dark(#5c6b7f, #95a1b2);
}
.panel output {
  display: grid;
  gap: 2px;
  padding: 8px 10px;
  border-radius: 8px;
  background: var(--fill);
}
.panel dl {
  display: grid;
  grid-template-columns: max-content 1fr;
  gap: 2px 12px;
  margin: 8px 0;
}
.panel dd {
  user-select: all;
}

/* Numbered steps */
.steps {
  counter-reset: step;
}
.steps h2::before {
  content: counter(step);
  counter-increment: step;
  display: inline-block;
  width: 22px;
  margin-right: 8px;
  border-radius: 50%;
  background: var(--primary);
  color: #fff;
  font-size: 12px;
  line-height: 22px;
  text-align: center;
}
.steps h2.complete::before {
  content: '✓';
  background: #15803d;
}

/* Lists */
.panel ul {
  max-height: 124px;
  padding: 0;
  overflow-y: auto;
  list-style: none;
}
.panel ul:has(details[open]) {
  max-height: 420px;
}
.panel li {
  padding: 4px 0;
  border-top: 1px solid var(--fill);
}
.panel li label {
  display: grid;
  margin: 6px 0;
}

/* Controls */
.panel :is(.controls, .checkbox, .field) {
  display: flex;
  align-items: center;
  gap: 6px;
}
.panel .controls {
  flex-wrap: wrap;
}
.panel .controls p {
  flex: auto;
}
.panel .field {
  justify-content: space-between;
}
.panel .field :is(input, select) {
  width: 50%;
  flex: none;
}
.panel .checkbox input {
  margin: 0;
  accent-color: var(--primary);
}
.panel :is(button, select, textarea, input:not([type='checkbox'])) {
  box-sizing: border-box;
  padding: 5px 9px;
  border: 1px solid var(--border);
  border-radius: 8px;
  background: var(--card);
  color: inherit;
  font: inherit;
}
.panel textarea {
  field-sizing: content;
  resize: none;
}
.panel :is(button, summary) {
  cursor: pointer;
}
.panel section button:hover {
  background: var(--fill);
}
.panel section button.primary {
  border-color: var(--primary);
  background: var(--primary);
  color: #fff;
}
.panel .presets button {
  padding: 3px 8px;
  border: 0;
  border-radius: 12px;
  background: var(--fill);
  font-size: 12px;
}
.panel button:is(:active, :disabled) {
  opacity: 0.5;
}
.panel-toggle {
  display: none;
}

@media (width < 760px) {
  .panel {
    position: fixed;
    inset: 0;
    width: auto;
    background: var(--page);
    visibility: hidden;
  }
  .panel.open {
    visibility: visible;
  }
  .panel-toggle {
    position: fixed;
    top: 45%;
    right: 0;
    display: block;
    padding: 10px 1px;
    border: 0;
    border-radius: 6px 0 0 6px;
    background: #344256;
    color: #fff;
    cursor: pointer;
    font: 11px/13px Inter-Medium;
    writing-mode: vertical-rl;
  }
}
