.framed-preview {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 32px;
  height: 100vh;
  padding: 0 16px;
  background: #d6dcd9;
}
.phone {
  width: 390px;
  height: min(844px, 100vh - 52px);
  border: 10px solid #18211d;
  border-radius: 36px;
  background: #eef2f0;
  box-shadow: 0 20px 50px #18211d33;
}
.phone.landscape {
  width: min(844px, 100vw - 440px);
  height: 390px;
}

.simulator {
  display: flex;
  flex-direction: column;
  gap: 16px;
  box-sizing: border-box;
  width: 360px;
  max-width: 100%;
  height: min(864px, 100vh - 32px);
  padding: 20px;
  overflow-y: auto;
  border-radius: 24px;
  background: #fff;
  color: #18211d;
  font: 14px 'BricolageGrotesque-Regular';
  h1 {
    margin: 0;
    font: 20px 'BricolageGrotesque-Bold';
  }
  h2 {
    margin: 0;
    color: #0a6446;
    font: 11px 'JetBrainsMono-Bold';
    text-transform: uppercase;
  }
  section {
    display: flex;
    flex-direction: column;
    gap: 8px;
  }
  button {
    flex: 1 1 auto;
    padding: 9px 12px;
    border: 0;
    border-radius: 99px;
    background: #dcf0e5;
    color: #0a6446;
    font: 13px 'BricolageGrotesque-SemiBold';
    cursor: pointer;
  }
  button:active {
    filter: brightness(0.9);
  }
  input:not([type]),
  select {
    padding: 6px 10px;
    border: 1px solid #7d8882;
    border-radius: 10px;
    background: #fff;
    color: inherit;
    font: inherit;
  }
  select {
    width: 140px;
  }
  .buttons {
    display: flex;
    flex-wrap: wrap;
    gap: 6px;
  }
  .samples button {
    flex-basis: 22%;
    padding: 6px;
    background: #eef2f0;
    color: inherit;
  }
  .field {
    display: flex;
    align-items: center;
    justify-content: space-between;
  }
  .checkbox {
    display: flex;
    flex: 1 0 auto;
    align-items: center;
    gap: 2px;
    accent-color: #087a54;
  }
  .log-section {
    flex: 1 0 110px;
    min-height: 0;
  }
  /* The reversed column keeps the newest line in view. */
  .log {
    display: flex;
    flex: 1 1 0;
    flex-direction: column-reverse;
    padding: 10px 12px;
    overflow-y: auto;
    border-radius: 14px;
    background: #18211d;
    color: #dcf0e5;
    font: 11px/1.6 'JetBrainsMono-Medium';
    white-space: pre-wrap;
  }
}

.drawer {
  position: fixed;
  z-index: 10000;
  top: 16px;
  right: 16px;
  max-width: calc(100vw - 32px);
  border-radius: 24px;
  box-shadow: 0 10px 50px #0006;
}
.drawer-handle {
  position: fixed;
  z-index: 10000;
  top: 40%;
  right: 0;
  width: 14px;
  height: 56px;
  padding: 6px 3px 6px 7px;
  border: 0;
  border-radius: 9px 5px 5px 9px / 8px;
  background: #7d888280 content-box;
  cursor: pointer;
}
