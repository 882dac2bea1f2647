import { fireEvent, render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { MapboxMapView } from "../../src/native/mapbox/MapboxMapView.tsx";
import { createSourceKeys } from "../../src/native/mapbox/source-keys.ts";
import type { MapCamera, MapSource } from "../../src/services/map-view.ts";

let mockUrlPattern = /.*/;

jest.mock("@rnmapbox/maps", () => {
  const { View } = jest.requireActual("react-native");
  return {
    MapView: (props: object) => <View testID="mapbox" {...props} />,
    Camera: () => null,
    RasterSource: () => null,
    RasterLayer: () => null,
    addCustomHeader(_name: string, _value: string, options: { urlRegexp: string }) {
      mockUrlPattern = new RegExp(options.urlRegexp);
    },
  };
});

/** Returns the cameras that the map reports. */
async function renderMap() {
  const cameras: MapCamera[] = [];
  await render(
    <MapboxMapView
      cameraRequest={{ center: { lat: 41, lng: -93 }, zoom: 15, durationMillis: 0 }}
      sources={[]}
      tileAuthorization={{ urlPrefix: "https://maps.example.com/products/", header: "Bearer a" }}
      attributionOffset={{ left: 8, bottom: 300 }}
      onPress={() => {}}
      onCameraChange={(camera) => cameras.push(camera)}
    />,
  );
  return cameras;
}

function emitCamera(zoom: number, gestures: { isGestureActive: boolean }) {
  return fireEvent(screen.getByTestId("mapbox"), "cameraChanged", {
    properties: { center: [-93, 41], zoom },
    gestures,
  });
}

function createSources(ids: string[]): MapSource[] {
  return ids.map((id) => ({
    type: "shape",
    id,
    shape: { type: "Point", coordinates: [0, 0] },
    layers: [],
  }));
}

test("the bearer token's pattern matches a whole tile URL, as Android requires", async () => {
  const tileUrl = "https://maps.example.com/products/1/tiles/2/3/4";

  await renderMap();

  expect(mockUrlPattern.exec(tileUrl)?.[0]).toBe(tileUrl);
});

test.each([
  "https://api.mapbox.com/v4/mapbox.satellite.json",
  "https://api.mapbox.com/?next=https://maps.example.com/products/1",
  "https://maps-example.com/products/1",
])("the bearer token is not sent to %s", async (url) => {
  await renderMap();

  expect(url).not.toMatch(mockUrlPattern);
});

test("the camera that precedes a requested jump is not reported", async () => {
  const cameras = await renderMap();

  await emitCamera(0, { isGestureActive: false });

  expect(cameras).toEqual([]);
});

test("the camera is reported during a gesture and its deceleration", async () => {
  const cameras = await renderMap();

  await emitCamera(16, { isGestureActive: true });
  await emitCamera(17, { isGestureActive: false });

  expect(cameras.map(({ zoom }) => zoom)).toEqual([16, 17]);
});

test.each([
  ["android", 300],
  ["ios", 266],
] as const)(
  "on %s, the logo's margin for an offset of 300 over a 34 dp inset is %i",
  async (os, bottom) => {
    jest.replaceProperty(Platform, "OS", os);
    jest.mocked(useSafeAreaInsets).mockReturnValue({ top: 0, right: 0, bottom: 34, left: 0 });

    await renderMap();

    expect(screen.getByTestId("mapbox")).toHaveProp("logoPosition", { left: 8, bottom });
  },
);

test("the style names no remote resource, whose failure would block the overlays", async () => {
  await renderMap();

  expect(screen.getByTestId("mapbox").props.styleJSON).not.toMatch(/(mapbox|https?):\/\//);
});

test("inserting a source changes the keys of only the sources above it", () => {
  const [bottomKey, topKey] = createSourceKeys(createSources(["bottom", "top"]));

  const keys = createSourceKeys(createSources(["bottom", "middle", "top"]));

  expect(keys).toContain(bottomKey);
  expect(keys).not.toContain(topKey);
});
