/* The layout that Leaflet needs for shapes and markers. Its own stylesheet also names images for
   controls that the app does not use, and Metro warns of each on every build. */
.leaflet-container {
  overflow: hidden;
  touch-action: none;
  user-select: none;
  outline-offset: -2px;
  -webkit-tap-highlight-color: transparent;
}

.leaflet-pane,
.leaflet-pane > svg,
.leaflet-marker-icon {
  position: absolute;
  top: 0;
  left: 0;
  transform-origin: 0 0;
}

.leaflet-pane > svg,
.leaflet-marker-icon {
  pointer-events: none;
}

.leaflet-marker-pane {
  z-index: 1;
}

.leaflet-grab {
  cursor: grab;
}

.leaflet-marker-icon.leaflet-interactive {
  border-radius: 50%;
  cursor: pointer;
  pointer-events: auto;
}

.leaflet-marker-icon.leaflet-interactive:active {
  opacity: 0.6;
}
