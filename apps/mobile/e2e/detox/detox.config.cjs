const ENTRY_VARIABLE = "ENTRY_FILE=dev/device/index.js";
const APK_DIRECTORY = "../../android/app/build/outputs/apk";
const SERVER_PORT = 3000;
const METRO_PORT = 8081;

/** @type {Detox.DetoxConfig} */
module.exports = {
  // Vitest has its own `expect`.
  behavior: { init: { exposeGlobals: false } },
  configurations: {
    android: {
      device: {
        type: "android.emulator",
        device: { avdName: "Pixel_9" },
      },
      app: {
        type: "android.apk",
        build: `cd ../../android && ${ENTRY_VARIABLE} ./gradlew :app:assembleEmulatorDebug :app:assembleEmulatorDebugAndroidTest`,
        binaryPath: `${APK_DIRECTORY}/emulator/debug/app-emulator-debug.apk`,
        testBinaryPath: `${APK_DIRECTORY}/androidTest/emulator/debug/app-emulator-debug-androidTest.apk`,
        reversePorts: [SERVER_PORT, METRO_PORT],
      },
    },
    ios: {
      device: {
        type: "ios.simulator",
        device: { type: "iPhone 17" },
      },
      app: {
        type: "ios.app",
        build: `cd ../../ios && xcodebuild -workspace DroneCropMapping.xcworkspace -scheme DroneCropMapping -configuration Debug -sdk iphonesimulator -derivedDataPath DerivedData ${ENTRY_VARIABLE}`,
        binaryPath:
          "../../ios/DerivedData/Build/Products/Debug-iphonesimulator/DroneCropMapping.app",
      },
    },
  },
};
