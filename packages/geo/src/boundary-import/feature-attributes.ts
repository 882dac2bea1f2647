import { removeExtension, type SourceFeature, type SourceLayer } from "./source-layer.ts";

/** Attributes that hold a field's name, best first, in lower case and without separators. */
const NAME_ATTRIBUTE_PATTERNS = [
  /^(field|fld|paddock|parcel|schlag)name$/,
  /^(name|nombre|nome|nom|naam|navn|namn|nazwa)$/,
  /^(field|paddock|parcel|parcelle|parcela|schlag|talhao|marknr|label|title)$/,
  /^(field|clu|parcel)(id|no|nbr|number)$/,
];

const CROP_ATTRIBUTE_PATTERNS = [/^cropname$/, /^(crop|croptype|commodity)$/];

function findAttributeText(
  properties: SourceFeature["properties"],
  keyPatterns: RegExp[],
): string | undefined {
  const attributes = Object.entries(properties ?? {})
    .filter(([, value]) => typeof value === "string" || typeof value === "number")
    .map(([key, value]) => ({
      key: key.toLowerCase().replace(/[\s_-]/g, ""),
      text: String(value).replaceAll("\0", "").replace(/\s+/g, " ").trim(),
    }));
  return keyPatterns
    .flatMap((pattern) => attributes.filter(({ key, text }) => text !== "" && pattern.test(key)))
    .at(0)?.text;
}

/** The feature's name attribute, or else the file's name and the feature's number. */
export function getFeatureName(layer: SourceLayer, featureIndex: number): string {
  const baseName =
    removeExtension(layer.fileName)
      .replace(/^.*[/\\]/, "")
      .trim() || "Field";
  const defaultName = layer.features.length === 1 ? baseName : `${baseName} ${featureIndex + 1}`;
  const { properties } = layer.features[featureIndex];
  return (findAttributeText(properties, NAME_ATTRIBUTE_PATTERNS) ?? defaultName).normalize();
}

export function getFeatureCropName({ properties }: SourceFeature): string | null {
  return findAttributeText(properties, CROP_ATTRIBUTE_PATTERNS) ?? null;
}
