.panel {
  display: flex;
  flex-direction: column;
  gap: 16px;
  width: 304px;
  padding: 10px 0;
  overflow-y: auto;

  header {
    display: flex;
    align-items: center;
    gap: 12px;
  }
  h1 {
    flex: 1;
    margin: 0;
    font: 20px/24px PretendardJP-Bold;
  }
  h2 {
    margin: 0 12px 6px;
    color: var(--textSecondary);
    font: 13px/18px PretendardJP-Regular;
  }
  section:last-child {
    display: flex;
    flex-direction: column;
    min-height: 120px;
  }
  .group {
    overflow-y: auto;
    border-radius: 12px;
    background: var(--surface);
  }
  .row {
    display: flex;
    align-items: center;
    justify-content: space-between;
    gap: 6px;
    min-height: 44px;
    padding: 8px 12px;
    overflow-wrap: anywhere;
  }
  .row + .row {
    border-top: 1px solid var(--separator);
  }
  label {
    cursor: pointer;
  }

  button {
    height: 32px;
    padding: 0 12px;
    border: 0;
    border-radius: 8px;
    background: color-mix(in srgb, var(--accent) 14%, transparent);
    color: var(--accent);
    font: 13px PretendardJP-SemiBold;
    white-space: nowrap;
    cursor: pointer;

    &:hover {
      background: color-mix(in srgb, var(--accent) 24%, transparent);
    }
    &:disabled {
      visibility: hidden;
    }
  }

  .button-row button {
    flex: auto;
    padding: 0;
  }

  input {
    width: 40px;
    height: 24px;
    margin: 0;
    padding: 2px;
    border-radius: 12px;
    background: var(--fill);
    appearance: none;
    cursor: pointer;

    &::before {
      content: '';
      display: block;
      width: 20px;
      height: 20px;
      border-radius: 50%;
      background: white;
      box-shadow: 0 1px 3px rgb(0 0 0 / 25%);
      transition: translate 150ms;
    }
    &:checked {
      background: var(--accent);
    }
    &:checked::before {
      translate: 16px;
    }
  }
}
