export type CameraFault = 'denied' | 'unavailable';

export interface ScannerProps {
  /** Called for as long as a barcode or QR code is in view. */
  onRead: (text: string) => void;
  onFault: (fault: CameraFault) => void;
}
