#device {
  z-index: 1;
  display: flex;
  align-items: center;
  padding: 0 4px 0 16px;
  border-bottom: 1px solid var(--hairline);
  background: var(--page);

  * {
    box-sizing: border-box;
  }

  :focus-visible {
    outline: 2px solid var(--action);
    outline-offset: 2px;
  }

  .caps {
    font: 11.5px/16px Geist-SemiBold;
    letter-spacing: 0.06em;
    text-transform: uppercase;
    white-space: nowrap;
  }

  .status {
    flex: 1;
    overflow: hidden;
    color: var(--faint);
    text-overflow: ellipsis;

    &.unusual {
      color: var(--warning);
    }

    &::before {
      display: inline-block;
      width: 8px;
      height: 8px;
      margin-right: 8px;
      background: currentColor;
      content: '';
    }
  }

  button {
    min-height: 44px;
    padding: 0 12px;
    border: 2px solid var(--outline);
    border-radius: 8px;
    background: none;
    color: var(--text);
    font: 15px Geist-SemiBold;
    cursor: pointer;

    &:enabled:hover {
      background: var(--well);
    }

    &:active,
    &:disabled {
      opacity: 0.6;
    }

    &.primary:enabled {
      background: var(--action);
      color: var(--onAction);
    }

    &.danger {
      color: var(--bad);
    }
  }

  > button {
    align-self: stretch;
    min-height: 0;
    border: 0;
    border-radius: 4px;

    &:focus-visible {
      outline-offset: -2px;
    }

    &[aria-haspopup]::after {
      display: inline-block;
      margin: 0 0 3px 8px;
      padding: 2px;
      border: solid;
      border-width: 0 2px 2px 0;
      content: '';
      rotate: 45deg;
    }
  }

  dialog {
    padding: 0;
    border: 2px solid var(--outline);
    border-radius: 16px;
    background: var(--card);
    color: inherit;

    > div {
      display: grid;
      gap: 12px;
      padding: 16px;
    }
  }

  .device-menu {
    width: 340px;
    max-width: calc(100% - 16px);
    max-height: calc(100% - var(--strip) - 12px);
    margin: calc(var(--strip) + 4px) 8px auto auto;
  }

  .auth-sheet {
    width: 400px;
    max-width: calc(100% - 24px);
    margin-bottom: 12px;

    &::backdrop {
      background: var(--scrim);
    }
  }

  fieldset {
    min-width: 0;
    margin: 0;
    padding: 0;
    border: 0;
  }

  legend {
    padding: 4px 0 8px;
    color: var(--soft);
  }

  output {
    display: block;
    margin-top: 8px;
    color: var(--faint);
    font-size: 13px;
  }

  input {
    margin: 0;
    appearance: none;
    cursor: pointer;
  }

  .row {
    display: flex;
    gap: 8px;

    > button {
      flex: 1;
    }
  }

  .line {
    display: flex;
    align-items: center;
    justify-content: space-between;
  }

  .switches {
    label {
      min-height: 48px;
      border-bottom: 1px solid var(--hairline);
      font-family: Geist-SemiBold;
      cursor: pointer;
    }

    input {
      width: 48px;
      height: 28px;
      padding: 3px;
      border: 2px solid var(--outline);
      border-radius: 16px;
      background: var(--well);

      &::before {
        display: block;
        width: 18px;
        height: 18px;
        border-radius: 50%;
        background: var(--faint);
        content: '';
      }

      &:checked {
        background: var(--action);
      }

      &:checked::before {
        background: var(--onAction);
        translate: 20px;
      }
    }
  }

  .segments {
    display: flex;
    padding: 2px;
    border: 2px solid var(--outline);
    border-radius: 8px;
    background: var(--well);

    label {
      position: relative;
      flex: auto;
      border-radius: 4px;
      color: var(--soft);
      font: 14px/40px Geist-SemiBold;
      text-align: center;

      &:has(:checked) {
        background: var(--text);
        color: var(--page);
      }
    }

    input {
      position: absolute;
      inset: -2px 0;
      width: 100%;
      height: 44px;
    }
  }
}
