import { removeExtension, type SourceLayer } from "./source-layer.ts";

/** Attributes that hold a field's name, best first, in lower case and without separators. */
const NAME_ATTRIBUTE_PATTERNS = [
  /^(field|fld|paddock|parcel|schlag)name$/,
  /^(name|nombre|nome|nom|naam|navn|namn|nazwa)$/,
  /^(field|paddock|parcel|parcelle|parcela|schlag|talhao|marknr|label|title)$/,
  /^(field|clu|parcel)(id|no|nbr|number)$/,
];

function findNameAttribute(properties: Record<string, unknown>): string | undefined {
  const attributes = Object.entries(properties)
    .filter(([, value]) => typeof value === "string" || typeof value === "number")
    .map(([key, value]) => ({
      key: key.toLowerCase().replace(/[\s_-]/g, ""),
      text: String(value).replaceAll("\0", "").replace(/\s+/g, " ").trim(),
    }));
  return NAME_ATTRIBUTE_PATTERNS.flatMap((pattern) =>
    attributes.filter(({ key, text }) => text !== "" && pattern.test(key)),
  ).at(0)?.text;
}

/** The feature's name attribute, or else the file's name and the feature's number. */
export function getFeatureName(layer: SourceLayer, featureIndex: number): string {
  const baseName =
    removeExtension(layer.fileName)
      .replace(/^.*[/\\]/, "")
      .trim() || "Field";
  const defaultName = layer.features.length === 1 ? baseName : `${baseName} ${featureIndex + 1}`;
  return (
    findNameAttribute(layer.features[featureIndex].properties ?? {}) ?? defaultName
  ).normalize();
}

/** Returns a function that shortens each name to `maxLength` and numbers its repetitions. */
export function createNameAllocator(maxLength: number): (name: string) => string {
  const counts = new Map<string, number>();

  /** Never ends in the first half of a surrogate pair. */
  function truncateName(name: string, length: number): string {
    return name
      .slice(0, length)
      .replace(/[\ud800-\udbff]$/, "")
      .trim();
  }

  return (name) => {
    const key = truncateName(name, maxLength);
    const count = (counts.get(key) ?? 0) + 1;
    counts.set(key, count);
    const suffix = count === 1 ? "" : ` (${count})`;
    return truncateName(name, maxLength - suffix.length) + suffix;
  };
}
