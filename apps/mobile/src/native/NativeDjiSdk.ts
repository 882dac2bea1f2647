import { type CodegenTypes, type TurboModule, TurboModuleRegistry } from "react-native";

// A thin translation of DJI Mobile SDK V5; src/drone makes every decision.
// - A DJI enum crosses the boundary as its constant's `name`.
// - A promise rejects with `code` = `IDJIError.errorCode()` and `message` = `description()`.
// - DJI can lose a callback, so a promise may never settle.
// - Camera and gimbal keys use `ComponentIndexType.LEFT_OR_MAIN`.

export type DjiCoordinate = { latitude: number; longitude: number };

/** `Velocity3D` in m/s: `x` is north, `y` is east and `z` is down. */
export type DjiVelocity = { x: number; y: number; z: number };

/**
 * The latest value of each key from `KeyManager.listen`. A key without a value is null, or false
 * for a boolean. Keys belong to `FlightControllerKey` unless another class is named.
 */
export type DjiStatus = {
  /** `SystemClock.elapsedRealtime()` */
  elapsedMillis: number;
  /** `SDKManager.isRegistered()` */
  isRegistered: boolean;
  /** The code from `SDKManagerCallback.onRegisterFailure`, until `onRegisterSuccess`. */
  registrationErrorCode: string | null;
  /** `RemoteControllerKey.KeyConnection` */
  isRemoteControllerConnected: boolean;
  /** `KeyConnection` */
  isFlightControllerConnected: boolean;
  /** `AirLinkKey.KeySignalQuality`, in percent */
  signalQuality: number | null;
  /** `ProductKey.KeyProductType` */
  productType: string | null;
  /** `CameraKey.KeyCameraType` */
  cameraType: string | null;
  /** `KeyAircraftLocation3D`; also null when a coordinate is NaN */
  location: DjiCoordinate | null;
  /** `KeyAltitude`, in meters above the take-off point */
  altitude: number | null;
  /** `KeyAircraftVelocity` */
  velocity: DjiVelocity | null;
  /** `KeyCompassHeading`, from -180 to 180 */
  compassHeading: number | null;
  /** `KeyGPSSatelliteCount` */
  satelliteCount: number | null;
  /** `KeyIsHomeLocationSet` */
  isHomeLocationSet: boolean;
  /** `KeyHomeLocation`; also null when a coordinate is NaN */
  homeLocation: DjiCoordinate | null;
  /** `KeyFlightMode` */
  flightMode: string | null;
  /** `KeyAreMotorsOn` */
  areMotorsOn: boolean;
  /** `KeyIsFlying` */
  isFlying: boolean;
  /** `KeyIsLandingConfirmationNeeded` */
  isLandingConfirmationNeeded: boolean;
  /** `KeyWindSpeed`, in decimeters per second */
  windSpeed: number | null;
  /** `BatteryKey.KeyChargeRemainingInPercent` of `AGGREGATION`, or else of `LEFT_OR_MAIN` */
  batteryPercent: number | null;
  /** `KeyLowBatteryRTHInfo`: `getBatteryPercentNeededToGoHome()` */
  batteryPercentNeededToGoHome: number | null;
  /** `CameraKey.KeyCameraStorageInfos`: `getStorageState()` of `CameraStorageLocation.SDCARD` */
  storageState: string | null;
  /** `CameraKey.KeyCameraStorageInfos`: `getStorageLeftCapacity()` of the same card, in MB */
  storageLeftCapacity: number | null;
  /** `WaypointMissionExecuteStateListener.onMissionStateUpdate` */
  missionState: string | null;
  /** `WaylineExecutingInfo.getCurrentWaypointIndex()`; reset to null by `startMission` */
  waypointIndex: number | null;
  /** `VirtualStickStateListener.onVirtualStickStateUpdate`: `isVirtualStickEnable()` */
  isVirtualStickEnabled: boolean;
  /** True from the watchdog's expiry until the next `enableVirtualStick`. */
  hasWatchdogExpired: boolean;
};

/** Each value is read from the hardware, by `KeyManager.getValue(key, callback)`. */
export type DjiFlightSettings = {
  /** `KeyGoHomeHeight` */
  goHomeHeight: number;
  /** `KeyFailsafeAction` */
  failsafeAction: string;
  /** `KeyLowBatteryRTHEnabled` */
  isLowBatteryRthEnabled: boolean;
  /** `KeyHeightLimit` */
  heightLimit: number;
  /** `KeyDistanceLimit` */
  distanceLimit: number;
  /** `KeyDistanceLimitEnabled` */
  isDistanceLimitEnabled: boolean;
};

/**
 * `VirtualStickFlightControlParam` with `FlightCoordinateSystem.GROUND`,
 * `RollPitchControlMode.VELOCITY`, `YawControlMode.ANGLE` and `VerticalControlMode.VELOCITY`.
 */
export type DjiVirtualStickParam = {
  roll: number;
  pitch: number;
  yaw: number;
  verticalThrottle: number;
};

/** `GeneratedMediaFileInfo` */
export type DjiGeneratedMediaFile = {
  /** `SystemClock.elapsedRealtime()` when the listener ran */
  elapsedMillis: number;
  /** `getIndex()` */
  fileIndex: number;
  /** `getType()`, such as `JPEG` or `TIFF` */
  fileType: string;
};

/** `MediaFile` */
export type DjiMediaFile = {
  /** `getFileIndex()` */
  fileIndex: number;
  /** `getFileName()` */
  fileName: string;
  /** `getFileSize()`, in bytes */
  fileSize: number;
};

/** `MediaFileDownloadListener.onProgress`, at most 5 times a second. */
export type DjiDownloadProgress = { fileName: string; receivedByteCount: number };

export interface Spec extends TurboModule {
  /** `SDKManager.registerApp()`, for a retry. Native code makes the first attempt at launch. */
  registerApp(): void;
  /** Emits `onStatus` from a native timer, also while unregistered or disconnected. */
  startStatusUpdates(intervalMillis: number): void;
  /** Stops that timer. */
  stopStatusUpdates(): void;
  readonly onStatus: CodegenTypes.EventEmitter<DjiStatus>;

  /** Reads `ProductKey.KeyFirmwareVersion` from the hardware. */
  getFirmwareVersion(): Promise<string>;
  getFlightSettings(): Promise<DjiFlightSettings>;
  /** Sets `KeyGoHomeHeight`; `heightM` is a whole number. */
  setGoHomeHeight(heightM: number): Promise<void>;
  /** Sets `KeyFailsafeAction` to a `FailsafeAction`. */
  setFailsafeAction(action: string): Promise<void>;
  /** Sets `KeyLowBatteryRTHEnabled`. */
  setLowBatteryRthEnabled(isEnabled: boolean): Promise<void>;

  /** Performs `KeyStartTakeoff`. */
  startTakeoff(): Promise<void>;
  /** Performs `KeyStartGoHome`. */
  startGoHome(): Promise<void>;
  /** Performs `KeyGoHomeConfirm` with `true`. */
  confirmGoHome(): Promise<void>;
  /** Performs `KeyStopGoHome`. */
  stopGoHome(): Promise<void>;
  /** Performs `KeyConfirmLanding`. */
  confirmLanding(): Promise<void>;

  /** `WaypointMissionManager.pushKMZFileToAircraft` */
  pushKmzFile(absolutePath: string): Promise<void>;
  /** `WaypointMissionManager.startMission`; `missionName` has no directory and no extension. */
  startMission(missionName: string): Promise<void>;
  /** `WaypointMissionManager.pauseMission` */
  pauseMission(): Promise<void>;
  /** `WaypointMissionManager.stopMission` */
  stopMission(missionName: string): Promise<void>;

  /**
   * `VirtualStickManager.enableVirtualStick`, then `setVirtualStickAdvancedModeEnabled(true)`.
   *
   * The call itself, not DJI's callback, starts the watchdog: a native 10 Hz timer that passes the
   * latest parameter, if there is one, to `sendVirtualStickAdvancedParam`. After
   * `watchdogTimeoutMillis` without a `setVirtualStickParam` call, or when the module is
   * invalidated, it sends zero velocity with the latest `yaw`, calls `disableVirtualStick`, sets
   * `hasWatchdogExpired` and stops.
   */
  enableVirtualStick(watchdogTimeoutMillis: number): Promise<void>;
  /** Replaces the watchdog's parameter and restarts its timeout. Ignored while it is stopped. */
  setVirtualStickParam(param: DjiVirtualStickParam): void;
  /** Stops the watchdog, sends zero velocity, then `VirtualStickManager.disableVirtualStick`. */
  disableVirtualStick(): Promise<void>;

  /**
   * Sets an enum-valued `CameraKey`. The key is built by `KeyTools.createCameraKey` with the
   * `CameraLensType` `lensType`, or by `KeyTools.createKey` when `lensType` is null.
   *
   * | `keyName`                    | Type of `valueName`                                    |
   * | ---------------------------- | ------------------------------------------------------ |
   * | `KeyCameraMode`              | `CameraMode`                                           |
   * | `KeyCameraVideoStreamSource` | `CameraVideoStreamSourceType`                          |
   * | `KeyPhotoRatio`              | `PhotoRatio`                                           |
   * | `KeyPhotoFileFormat`         | `PhotoFileFormat`                                      |
   * | `KeyPhotoSize`               | `PhotoSize`                                            |
   * | `KeyExposureMode`            | `CameraExposureMode`                                   |
   * | `KeyShutterSpeed`            | `CameraShutterSpeed`                                   |
   * | `KeyISO`                     | `CameraISO`                                            |
   * | `KeyWhiteBalance`            | `CameraWhiteBalanceMode`, in `CameraWhiteBalanceInfo`  |
   * | `KeyCameraFocusMode`         | `CameraFocusMode`                                      |
   */
  setCameraValue(keyName: string, lensType: string | null, valueName: string): Promise<void>;
  /** Sets `CameraKey.KeyCameraZoomRatios` of the `CameraLensType` `lensType`. */
  setCameraZoomRatio(lensType: string, ratio: number): Promise<void>;
  /** Sets `CameraKey.KeyCaptureCameraStreamSettings` to `CameraVideoStreamSourceType` values. */
  setCaptureStreamSources(sources: string[]): Promise<void>;
  /** Sets `GimbalKey.KeyGimbalVerticalShotEnabled`. */
  setGimbalVerticalShotEnabled(isEnabled: boolean): Promise<void>;
  /** Performs `GimbalKey.KeyRotateByAngle` with `GimbalAngleRotationMode.ABSOLUTE_ANGLE`. */
  rotateGimbal(pitchDeg: number, durationSeconds: number): Promise<void>;
  /** Reads the pitch of `GimbalKey.KeyGimbalAttitude` from the hardware. */
  getGimbalPitch(): Promise<number>;
  /** Performs `CameraKey.KeyStartShootPhoto`. */
  shootPhoto(): Promise<void>;
  /** Listens to `CameraKey.KeyNewlyGeneratedMediaFile`, with `getOnce` false. */
  readonly onMediaFileGenerated: CodegenTypes.EventEmitter<DjiGeneratedMediaFile>;

  /** `IMediaManager.enable`. The camera takes no photos until `disableMediaMode`. */
  enableMediaMode(): Promise<void>;
  /** `IMediaManager.disable` */
  disableMediaMode(): Promise<void>;
  /** `setMediaFileDataSource(SDCARD)`, `pullMediaFileListFromCamera`, `getMediaFileListData` */
  listMediaFiles(): Promise<DjiMediaFile[]>;
  /**
   * `MediaFile.pullOriginalMediaFileFromCamera` from offset 0, for the file of the latest list
   * that has this index and name. Creates parent directories and replaces `absolutePath`. When
   * `maxByteCount` is below the file's size, calls `stopPullOriginalMediaFileFromCamera` and
   * resolves as soon as at least that many bytes are written.
   */
  downloadMediaFile(
    fileIndex: number,
    fileName: string,
    absolutePath: string,
    maxByteCount: number,
  ): Promise<void>;
  /** `MediaFile.stopPullOriginalMediaFileFromCamera`; rejects the active download, if any. */
  cancelMediaDownload(): void;
  readonly onDownloadProgress: CodegenTypes.EventEmitter<DjiDownloadProgress>;
}

/** Null on iOS and in the Android emulator flavor. */
export default TurboModuleRegistry.get<Spec>("DjiSdk") ?? null;
