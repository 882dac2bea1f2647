@import "./fonts.css";

html,
body,
#root {
  height: 100%;
  margin: 0;
}
body {
  overflow: hidden;
  user-select: none;
}
#root {
  display: flex;
}
* {
  scrollbar-width: none;
}
input,
textarea,
canvas {
  outline: none;
}

.map {
  position: absolute;
  inset: 0;
  isolation: isolate;
}
.map-canvas {
  height: 100%;
}
.map-attribution {
  position: absolute;
  padding-left: 4px;
  font: 10px Inter-Regular;
  color: white;
  text-shadow: 0 0 3px black;
  pointer-events: none;
}
.startup-error {
  margin: auto 24px;
  font: 16px/1.5 Inter-Regular;
}
