import type { LatLng } from "@cropmap/geo";
import { XMLParser } from "fast-xml-parser";
import { strFromU8, unzipSync } from "fflate";
import { z } from "zod";

const actionSchema = z.object({
  actionActuatorFunc: z.enum(["takePhoto", "gimbalRotate", "hover"]),
  actionActuatorFuncParam: z.object({
    gimbalPitchRotateAngle: z.number().default(0),
    hoverTime: z.number().default(0),
  }),
});
export type WaylineAction = z.infer<typeof actionSchema>;

const actionGroupSchema = z.object({
  actionGroupEndIndex: z.int(),
  actionTrigger: z.discriminatedUnion("actionTriggerType", [
    z.object({ actionTriggerType: z.literal("reachPoint") }),
    z.object({
      actionTriggerType: z.literal("multipleDistance"),
      actionTriggerParam: z.number().positive(),
    }),
  ]),
  action: z.array(actionSchema),
});

function parseCoordinates(coordinates: string): LatLng {
  const [lng, lat] = coordinates.split(",").map(Number);
  return { lat, lng };
}

const placemarkSchema = z.object({
  Point: z.object({ coordinates: z.string().transform(parseCoordinates) }),
  executeHeight: z.number(),
  waypointSpeed: z.number().positive().max(15),
  waypointTurnParam: z.object({ waypointTurnMode: z.string() }),
  actionGroup: z.array(actionGroupSchema).default([]),
});
export type Placemark = z.infer<typeof placemarkSchema>;

const waylineSchema = z.object({
  missionConfig: z.object({
    finishAction: z.string(),
    exitOnRCLost: z.enum(["goContinue", "executeLostAction"]),
    executeRCLostAction: z.enum(["goBack", "landing", "hover"]),
    globalTransitionalSpeed: z.number().positive().max(15),
  }),
  Folder: z.object({
    executeHeightMode: z.literal("relativeToStartPoint"),
    Placemark: z.array(placemarkSchema).min(2),
  }),
});

/** The elements of `waylines.wpml` that the simulator executes, under their WPML names. */
export type Wayline = z.infer<typeof waylineSchema>;

const REPEATED_ELEMENTS = ["Placemark", "actionGroup", "action"];

const xmlParser = new XMLParser({
  removeNSPrefix: true,
  isArray: (name) => REPEATED_ELEMENTS.includes(name),
});

/** Throws if the archive has no executable wayline. */
export function parseKmz(kmz: Uint8Array): Wayline {
  const wpml = strFromU8(unzipSync(kmz)["wpmz/waylines.wpml"]);
  return waylineSchema.parse(xmlParser.parse(wpml).kml.Document);
}
