/* MapLibre's own style sheet is mostly for controls that the app doesn't use, and would load before sign-in. */
.maplibregl-canvas {
  position: absolute;
  top: 0;
  left: 0;
  touch-action: none;
}
.maplibregl-canvas:focus-visible {
  outline-offset: -2px;
  z-index: auto;
}
.maplibregl-canvas-container {
  cursor: grab;
  user-select: none;
  -webkit-tap-highlight-color: transparent;
}
.maplibregl-canvas-container:active {
  cursor: grabbing;
}
.maplibregl-boxzoom {
  position: absolute;
  top: 0;
  left: 0;
  border: 2px dotted var(--ink);
}
.car-sheet {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  pointer-events: none;
}
