import XMLBuilder from "fast-xml-builder";
import type { WpmlDialect } from "../drones/drone-model.ts";

/** Child elements by name, without the `wpml:` prefix. An array repeats its element. */
export interface Elements {
  [name: string]: string | number | Elements | Elements[];
}

const KML_ELEMENT_NAMES = new Set(["Folder", "Placemark", "Point", "coordinates"]);

const WPML_NAMESPACES: Record<WpmlDialect, string> = {
  pilot_2: "http://www.dji.com/wpmz/1.0.6",
  dji_fly: "http://www.uav.com/wpmz/1.0.2",
};

function qualifyContent(content: Elements[string]): Elements[string] {
  if (Array.isArray(content)) return content.map(qualifyNames);
  return typeof content === "object" ? qualifyNames(content) : content;
}

function qualifyNames(elements: Elements): Elements {
  return Object.fromEntries(
    Object.entries(elements).map(([name, content]) => [
      KML_ELEMENT_NAMES.has(name) ? name : `wpml:${name}`,
      qualifyContent(content),
    ]),
  );
}

export function serializeDocument(document: Elements, dialect: WpmlDialect): string {
  return new XMLBuilder({ ignoreAttributes: false, format: true }).build({
    "?xml": { "@_version": "1.0", "@_encoding": "UTF-8" },
    kml: {
      "@_xmlns": "http://www.opengis.net/kml/2.2",
      "@_xmlns:wpml": WPML_NAMESPACES[dialect],
      Document: qualifyNames(document),
    },
  });
}
