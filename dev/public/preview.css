/* shell/applyThemeVariables.ts defines the color variables. */

html {
  color-scheme: light dark;
}

html,
body,
#root {
  height: 100%;
}

body {
  margin: 0;
  overflow: hidden;
  background: var(--background);
  color: var(--text);
  font:
    14px/20px PretendardJP-Regular,
    system-ui,
    sans-serif;
  -webkit-font-smoothing: antialiased;
}

#root {
  display: flex;
  flex-direction: column;
}

/* A phone draws no scrollbar track, and no outline around a focused input or modal. */
* {
  box-sizing: border-box;
  scrollbar-width: none;
}

input:not([role='switch']),
textarea,
[aria-modal] :focus {
  outline: none;
}

strong {
  display: block;
  font: 14px/20px PretendardJP-SemiBold;
}

small {
  display: block;
  color: var(--textSecondary, GrayText);
  font:
    13px/18px PretendardJP-Regular,
    system-ui,
    sans-serif;
}

#splash,
.message-page {
  position: fixed;
  inset: 0;
  z-index: 10000;
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 8px;
  padding: 32px;
  background: var(--background, Canvas);
  text-align: center;
}

#splash {
  font:
    bold 30px system-ui,
    sans-serif;
}

.message-page {
  h1 {
    margin: 12px 0 0;
    font:
      20px/26px PretendardJP-Bold,
      system-ui;
  }
  p {
    margin: 0 0 16px;
    color: var(--textSecondary);
  }
  button {
    padding: 12px 32px;
    border: 0;
    border-radius: 12px;
    background: var(--accent);
    color: var(--onAccent);
    font:
      16px/22px PretendardJP-SemiBold,
      system-ui;
    cursor: pointer;
  }
}

.banner {
  position: fixed;
  inset: 8px 8px auto;
  z-index: 10000;
  display: flex;
  border: 1px solid var(--separator);
  border-radius: 20px;
  background: var(--surface);
  box-shadow: 0 8px 32px rgb(0 0 0 / 24%);
  animation: slide-down 250ms ease-out;

  button {
    border: 0;
    background: none;
    color: inherit;
    font: inherit;
    cursor: pointer;
  }
  .banner-content {
    display: flex;
    flex: 1;
    align-items: center;
    gap: 12px;
    padding: 12px 0 12px 12px;
    text-align: start;
    overflow-wrap: anywhere;
  }
  .banner-dismiss {
    width: 44px;
    color: var(--textSecondary);
    font-size: 20px;
  }
}

@keyframes slide-down {
  from {
    translate: 0 -120%;
  }
}

.framed-page {
  display: flex;
  gap: 32px;
  height: min(864px, 100% - 32px);
  margin: auto;
}

.phone {
  width: 410px;
  padding: 10px;
  border-radius: 34px;
  background: #1f1f23;
  box-shadow:
    0 0 0 1.5px #4a4a52,
    0 24px 64px rgb(0 0 0 / 22%);

  iframe {
    display: block;
    width: 100%;
    height: 100%;
    border: 0;
    border-radius: 24px;
    background: var(--background);
  }
}

/* A framed page that is resized to phone width keeps the running app and drops the frame. */
@media (width < 760px) {
  .framed-page,
  .phone,
  .phone iframe {
    width: 100%;
    height: 100%;
    padding: 0;
    border-radius: 0;
  }
  .framed-page .panel {
    display: none;
  }
}

/* A phone keeps the layout of a covered screen. A browser discards it, so lists lose their scroll. */
#root [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* A multiline input grows with its text, as on a phone. */
textarea {
  field-sizing: content;
}

/* A phone wraps Korean between words. */
:root:lang(ko) {
  word-break: keep-all;
}

/* A phone's header insets its buttons, and truncates a long title between them. */
#root [data-header] {
  padding-inline: 4px;

  > * {
    min-width: fit-content;
  }
  > :nth-child(2) {
    min-width: 0;
    flex-shrink: 1;
  }
  > :not(:empty) + :nth-child(2) {
    margin-inline: 0 !important;
  }
}
