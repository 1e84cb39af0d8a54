import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import {
  Linking,
  PermissionsAndroid,
  Platform,
  StyleSheet,
  type TurboModule,
  TurboModuleRegistry,
} from 'react-native';
import { Camera, CameraType } from 'react-native-camera-kit';
import type { ScannerProps } from './scanner-types';

interface CameraKitModule extends TurboModule {
  requestDeviceCameraAuthorization: () => Promise<boolean>;
}

export const openCameraSettings: (() => void) | undefined = () => void Linking.openSettings();

/** Without permission the camera shows black and reports nothing, so it is asked for first. */
async function mayUseCamera(): Promise<boolean> {
  if (Platform.OS === 'android')
    return (await PermissionsAndroid.request('android.permission.CAMERA')) === 'granted';
  // The camera's own method of this name only checks, and never asks.
  return TurboModuleRegistry.getEnforcing<CameraKitModule>(
    'RNCameraKitModule',
  ).requestDeviceCameraAuthorization();
}

/** The camera's picture, filling its parent. */
export function Scanner({ onRead, onFault }: ScannerProps): ReactNode {
  const [allowed, setAllowed] = useState(false);
  const fail = useEffectEvent(onFault);
  useEffect(() => {
    mayUseCamera().then(
      (may) => (may ? setAllowed(true) : fail('denied')),
      () => fail('unavailable'),
    );
  }, []);

  if (!allowed) return null;
  return (
    <Camera
      style={StyleSheet.absoluteFill}
      cameraType={CameraType.Back}
      resizeMode="cover"
      scanBarcode
      onReadCode={({ nativeEvent }) => onRead(nativeEvent.codeStringValue)}
      onError={() => onFault('unavailable')}
    />
  );
}
