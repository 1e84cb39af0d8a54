import { jest } from '@jest/globals';
import { TurboModuleRegistry, View, type ViewProps } from 'react-native';

/** What the person answers when the phone asks for the camera. */
export const cameraPermission = jest.fn<() => Promise<boolean>>();

const { getEnforcing } = TurboModuleRegistry;
jest
  .spyOn(TurboModuleRegistry, 'getEnforcing')
  .mockImplementation((name) =>
    name === 'RNCameraKitModule'
      ? { requestDeviceCameraAuthorization: cameraPermission }
      : getEnforcing(name),
  );

export const CameraType = { Back: 'back' };

/** A test shows it a barcode by firing `readCode`. */
export function Camera(props: ViewProps) {
  return <View testID="camera" {...props} />;
}
