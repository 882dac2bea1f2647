@import "./fonts.css";

:root {
  color-scheme: light dark;
}
body {
  margin: 0;
  background: light-dark(#dde1d8, #050907);
}
#root {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: center;
  gap: 32px;
  min-height: 100vh;
}

.phone iframe {
  display: block;
  max-height: calc(100vh - 72px);
  margin: auto;
  border: 0;
  border-radius: 28px;
  box-shadow: 0 8px 40px #0004;
}
.phone nav {
  display: flex;
  justify-content: center;
  gap: 4px;
  margin-top: 12px;
}
.phone button {
  padding: 8px 12px;
  border: 0;
  border-radius: 16px;
  background: none;
  font: 13px Inter-SemiBold;
  cursor: pointer;
}
.phone button[aria-pressed="true"] {
  background: light-dark(#ffffff, #212e27);
}

.control-panel {
  display: flex;
  flex-direction: column;
  width: 380px;
  max-height: calc(100vh - 32px);
  overflow: auto;
  border-radius: 18px;
}

/* In a phone-sized window the app fills the screen, and the controls follow below it. */
@media (max-width: 700px) {
  .phone iframe {
    width: 100vw;
    height: 100vh;
    max-height: none;
    border-radius: 0;
  }
}
