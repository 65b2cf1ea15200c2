/** Gives a Leaflet `layer` a tooltip of plain `text`. Leaflet would parse a string as HTML. */
export function bindTextTooltip(layer, text) {
  return layer.bindTooltip(() => new Text(text));
}
