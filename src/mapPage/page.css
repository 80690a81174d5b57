/* The app hands in the colours, as the custom properties named in `MapInks`. */

@import 'leaflet/dist/leaflet.css';

html,
body {
  height: 100%;
  margin: 0;
  user-select: none;
  -webkit-text-size-adjust: none;
}

body.leaflet-container {
  background: var(--paper);
  color: var(--ink);
  font-family: Georgia, 'Noto Serif', 'Times New Roman', serif;
}

.name {
  position: absolute;
  white-space: nowrap;
  text-shadow: 1px 1px 1px var(--paper), -1px 1px 1px var(--paper),
    1px -1px 1px var(--paper), -1px -1px 1px var(--paper), 0 0 3px var(--paper),
    0 0 3px var(--paper);
}

.dotted::before {
  content: '';
  position: absolute;
  inset: -2.5px;
  border: 1px solid var(--ink);
  border-radius: 50%;
  background: var(--paper);
}

.mark svg {
  display: block;
  stroke: var(--paper);
  stroke-width: 2;
}

.pin path {
  fill: var(--pin);
}

.pin circle {
  fill: var(--paper);
}

.reader circle {
  fill: var(--reader);
}

.beeline {
  stroke: var(--reader);
  stroke-width: 2.5;
  stroke-dasharray: 0 6;
}

.leaflet-container .leaflet-control-attribution {
  background: var(--paper);
  color: var(--ink);
  font-size: 10px;
}

.leaflet-container .leaflet-control-scale-line {
  padding: 1px 4px 0;
  border: solid var(--ink);
  border-width: 0 1px 2px;
  background: var(--paper);
  color: var(--ink);
  font-size: 11px;
  text-shadow: none;
}
