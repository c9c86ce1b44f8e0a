.stand-ins {
  position: fixed;
  right: 0;
  /* Clear of a chat's Send button. */
  bottom: 136px;
  z-index: 10000;
  display: flex;
  align-items: flex-end;
  font: 13px system-ui;

  > button {
    padding: 8px 1px;
    border: 0;
    border-radius: 6px 0 0 6px;
    background: #62666f;
    color: #fff;
    font-size: 10px;
    writing-mode: vertical-rl;
    cursor: pointer;
  }

  > div {
    width: 232px;
    padding: 12px;
    border: 1px solid #62666f;
    background: Canvas;
  }

  fieldset {
    display: flex;
    flex-wrap: wrap;
    gap: 8px;
    margin: 0;
    padding: 8px 0 0;
    border: 0;
  }

  legend {
    padding: 0;
    font-weight: 600;
  }

  label {
    display: grid;
    grid-template-columns: 60px minmax(0, 1fr);
    align-items: center;
    width: 100%;
  }
}
