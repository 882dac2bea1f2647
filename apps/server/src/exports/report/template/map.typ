#import "theme.typ": *

#let draw-plate(body) = box(fill: white, radius: 4pt, inset: 5pt, text(size: 7.5pt, weight: "semibold", body))

#let north-arrow = draw-plate(stack(
  spacing: 3pt,
  box(width: 10pt, align(center)[N]),
  polygon(fill: colors.text, (5pt, 0pt), (10pt, 14pt), (5pt, 10.5pt), (0pt, 14pt)),
))

#let draw-scale-bar(label, width) = draw-plate(stack(
  spacing: 3pt,
  label,
  rect(width: width, height: 3.5pt, stroke: (top: none, rest: 1pt + colors.text)),
))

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

#let draw-map((map,)) = layout(((width,)) => {
  let height = width / map.aspectRatio
  let frame = box(width: width, height: height, radius: corner-radius, clip: true, stroke: 0.75pt + colors.border, {
    image(map.image, width: width, height: height, fit: "stretch")
    // Reversed, so that the first marker lies on top.
    for marker in map.markers.rev() {
      place(center + horizon, dx: (marker.x - 0.5) * width, dy: (marker.y - 0.5) * height,
        draw-marker(marker.label, rgb(marker.color)))
    }
    place(top + right, dx: -7pt, dy: 7pt, north-arrow)
    place(bottom + left, dx: 7pt, dy: -7pt, draw-scale-bar(map.scaleBar.label, map.scaleBar.width * width))
  })
  stack(spacing: 7pt, frame, draw-key(map.key))
})
