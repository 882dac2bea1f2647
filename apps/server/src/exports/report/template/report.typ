// Lays out a `Report` of report-model.ts.
#import "blocks.typ": draw-blocks
#import "map.typ": draw-map
#import "theme.typ": *

#let report = json(bytes(sys.inputs.report))

#set document(title: report.fieldName + ": scouting report")
#set text(font: ("Inter", "Noto Emoji"), size: 9.5pt, fill: colors.text)
#set par(leading: 0.6em)
#set page(paper: report.paper, margin: (x: 42pt, top: 40pt, bottom: 48pt), footer: context format-caption(grid(
  columns: (1fr, auto), column-gutter: 16pt,
  report.fieldName,
  [#report.footer · Page #counter(page).display() of #counter(page).final().first()],
)))
#show heading.where(level: 1): set text(size: 19pt, weight: "bold", tracking: -0.3pt)
#show heading.where(level: 2): set text(size: 10.5pt, weight: "semibold")
#show heading.where(level: 2): set block(below: 6pt, inset: (top: 3pt))
// Lets a long word, such as a URL, wrap.
#show regex("[!-~]{30,}"): word => word.text.clusters().map(box).join()

#let draw-finding(finding) = block(width: 100%, inset: 12pt, radius: corner-radius, stroke: 0.75pt + colors.border, stack(
  spacing: 8pt,
  text(size: 8.5pt, fill: colors.secondary, format-strong(finding.label)),
  [#text(size: 21pt, weight: "bold", tracking: -0.4pt, finding.value) #text(fill: colors.secondary, finding.unit)],
  finding.detail,
))

#block(width: 100%, inset: 18pt, radius: corner-radius, fill: colors.primary, below: block-gap, {
  set text(fill: white)
  stack(
    spacing: 11pt,
    [#text(fill: colors.accent, format-strong[Scouting report]) #h(1fr) #report.date],
    par(leading: 10pt, text(size: 25pt, weight: "bold", tracking: -0.5pt, report.fieldName)),
    report.subtitle,
  )
})

#if report.findings != () {
  grid(columns: (1fr,) * report.findings.len(), column-gutter: 10pt, ..report.findings.map(draw-finding))
}
#draw-blocks(report.overview)
#block(width: 100%, height: 1fr, above: block-gap, draw-map(report.overviewMap))

#for (index, section) in report.sections.enumerate() {
  if section.startsPage or index == 0 { pagebreak() }
  block(sticky: true, above: 28pt, below: block-gap, grid(
    columns: (auto, 1fr), align: (bottom, bottom + right),
    heading(section.title), text(size: 10.5pt, fill: colors.secondary, section.subtitle),
  ))
  draw-blocks(section.blocks)
}
