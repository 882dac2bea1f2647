// The colors of the app's light theme.
#let colors = (
  text: rgb("#10201A"),
  secondary: rgb("#4A5A52"),
  muted: rgb("#F5F6F1"),
  border: rgb("#E2E6DC"),
  histogram: rgb("#C3CBBE"),
  primary: rgb("#14402F"),
  accent: rgb("#C9F25C"),
  warning: rgb("#6B4300"),
  warning-fill: rgb("#FFF3D6"),
)

#let corner-radius = 8pt
#let block-gap = 13pt

#let format-caption(body) = text(size: 8pt, fill: colors.secondary, body)
#let format-strong(body) = text(weight: "semibold", body)

#let draw-marker(label, color) = box(
  width: 16pt, height: 16pt, radius: 8pt, fill: color, stroke: 1.2pt + white,
  align(center + horizon, text(size: if label.len() > 2 { 6pt } else { 8pt }, weight: "bold", fill: white, label)),
)
