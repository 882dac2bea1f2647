// One function for each kind of `Block` in report-model.ts.
#import "map.typ": draw-map
#import "theme.typ": *

// A note with more lines may continue on the next page.
#let max-unbroken-line-count = 20

#let draw-table(data) = {
  heading(level: 2, data.title)
  let rule = table.hline(stroke: 0.5pt + colors.border)
  set text(size: 8.5pt, number-width: "tabular")
  table(
    columns: data.rows.first().len(),
    column-gutter: 1fr,
    align: (column, _) => if column == 0 { left } else { right },
    inset: (x: 0pt, y: 5.5pt),
    stroke: none,
    ..data.headers.map(format-caption),
    rule,
    ..data.rows.map(((name, ..values)) => (format-strong(name), ..values, rule)).flatten(),
  )
  if "caption" in data { block(above: 7pt, format-caption(data.caption)) }
}

#let draw-notice((tone, title, message)) = {
  let is-warning = tone == "warning"
  set text(size: 8.5pt, fill: if is-warning { colors.warning } else { colors.text })
  block(
    width: 100%, inset: (x: 11pt, y: 9pt), radius: corner-radius,
    fill: if is-warning { colors.warning-fill } else { colors.muted },
    [#format-strong(title) \ #message],
  )
}

#let draw-classes((title, rows)) = {
  heading(level: 2, title)
  set text(size: 8.5pt, number-width: "tabular")
  let draw-bar(row) = rect(
    width: 8pt + row.fraction * (100% - 8pt), height: 8pt, radius: 2pt,
    fill: rgb(row.color), stroke: 0.4pt + rgb(row.color).darken(20%),
  )
  grid(
    columns: (auto, 1fr, auto), column-gutter: 10pt, inset: (y: 3.5pt),
    align: (left + horizon, left + horizon, right + horizon),
    ..rows.map(row => (row.label, draw-bar(row), format-strong(row.area))).flatten(),
  )
}

#let draw-histogram((title, bars, ticks)) = {
  heading(level: 2, title)
  let draw-bar(bar) = rect(width: 80%, height: 0.5pt + bar.fraction * 38pt, fill: colors.histogram)
  stack(
    grid(columns: (1fr,) * bars.len(), align: bottom + center, ..bars.map(draw-bar)),
    1pt,
    rect(width: 100%, height: 8pt, radius: 2pt, fill: gradient.linear(space: rgb, ..bars.map(bar => rgb(bar.color)))),
    4pt,
    grid(columns: (1fr,) * 3, align: (left, center, right), ..ticks.map(format-caption)),
  )
}

#let draw-photo(path, ..size) = box(radius: 6pt, clip: true, image(path, ..size))

#let draw-photos((title, photos)) = {
  heading(level: 2, title)
  grid(columns: (1fr,) * 3, column-gutter: 10pt, inset: (top: 2pt), ..photos.map(photo => stack(
    spacing: 5pt,
    draw-photo(photo.image, width: 100%),
    text(size: 8.5pt, format-strong(photo.title)),
    format-caption(photo.caption),
  )))
}

#let draw-note(note) = {
  let body = pad(top: 5pt, {
    set par(spacing: 8pt)
    par(format-caption(note.heading))
    block(width: 100%, {
      set text(size: 10pt, dir: if note.isRightToLeft { rtl } else { ltr })
      par(note.text)
    })
    if note.remarks != () { par(format-caption(note.remarks.join(" "))) }
  })
  let photo = if note.image != none {
    context {
      let size = measure(image(note.image))
      draw-photo(note.image, width: calc.min(170pt, 150pt * (size.width / size.height)))
    }
  }
  block(stroke: (bottom: 0.5pt + colors.border), inset: (bottom: block-gap), grid(
    columns: (auto, 1fr, auto), column-gutter: 12pt,
    draw-marker(note.label, colors.primary), body, photo,
  ))
}

#let draw-blocks(blocks) = {
  let draw-columns(data) = grid(columns: (1fr, 1.15fr), column-gutter: 26pt, draw-blocks(data.left), draw-blocks(data.right))
  let functions = (
    classes: draw-classes,
    columns: draw-columns,
    histogram: draw-histogram,
    map: draw-map,
    note: draw-note,
    notice: draw-notice,
    photos: draw-photos,
    table: draw-table,
  )
  for data in blocks {
    let is-long-note = data.kind == "note" and data.text.split("\n").len() > max-unbroken-line-count
    block(width: 100%, breakable: is-long-note, spacing: block-gap, functions.at(data.kind)(data))
  }
}
