#import "theme.typ": *

#let key-height = 18pt

#let north-arrow = box(fill: white, radius: 4pt, inset: 5pt, stack(
  spacing: 3pt,
  box(width: 10pt, align(center, text(size: 7.5pt, format-strong[N]))),
  polygon(fill: colors.text, (5pt, 0pt), (10pt, 14pt), (5pt, 10.5pt), (0pt, 14pt)),
))

#let draw-scale-bar(label, width) = grid(
  columns: 2, column-gutter: 6pt, align: horizon,
  format-caption(label),
  rect(width: width, height: 4pt, stroke: (top: none, rest: 1pt + colors.text)),
)

#let draw-symbol(symbol, color) = {
  let swatch = rect.with(width: 14pt, height: 8pt)
  let hatching = tiling(size: (4pt, 4pt), line(start: (0pt, 4pt), end: (4pt, 0pt), stroke: 0.5pt + color))
  (
    area: swatch(fill: color),
    dot: circle(radius: 3.5pt, fill: color),
    line: swatch(stroke: 1.2pt + color),
    dashes: swatch(stroke: (paint: color, thickness: 1pt, dash: (3pt, 2pt))),
    hatching: swatch(fill: hatching, stroke: 0.5pt + colors.border),
  ).at(symbol)
}

#let draw-key(entries) = grid(
  columns: entries.len() * 2,
  column-gutter: (5pt, 14pt) * entries.len(),
  align: horizon,
  ..entries.map(entry => (draw-symbol(entry.symbol, rgb(entry.color)), format-caption(entry.label))).flatten(),
)

#let draw-marked-image(map, width, height) = box({
  image(map.image, width: width, height: height, fit: "stretch")
  // Reversed, so that the first marker lies on top.
  for marker in map.markers.rev() {
    let offset = (dx: (marker.x - 0.5) * width, dy: (marker.y - 0.5) * height)
    place(center + horizon, ..offset, draw-marker(marker.label, rgb(marker.color)))
  }
})

// The image shrinks if the map's container is too low for it.
#let draw-map(map) = layout(size => {
  let height = calc.min(size.width / map.aspectRatio, size.height - key-height)
  let width = height * map.aspectRatio
  let frame = box(width: 100%, radius: corner-radius, clip: true, fill: colors.muted, {
    align(center, draw-marked-image(map, width, height))
    place(top + right, dx: -7pt, dy: 7pt, north-arrow)
  })
  stack(frame, grid(
    columns: (1fr, auto), rows: key-height, align: bottom,
    draw-key(map.key),
    draw-scale-bar(map.scaleBar.label, map.scaleBar.width * width),
  ))
})
