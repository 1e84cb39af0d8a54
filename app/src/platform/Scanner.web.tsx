import { type ReactNode, useEffect, useEffectEvent, useRef } from 'react';
import type { ScannerProps } from './scanner-types';

const pauseMs = 120;

/** A page cannot open the browser's settings. */
export const openCameraSettings: (() => void) | undefined = undefined;

async function scan(
  video: HTMLVideoElement,
  onRead: (text: string) => void,
  signal: AbortSignal,
): Promise<void> {
  const closed = (): boolean => signal.aborted;
  // Long barcodes need more pixels than a camera gives by default.
  const stream = await navigator.mediaDevices.getUserMedia({
    video: { facingMode: 'environment', width: 1920 },
  });
  const switchOff = (): void => stream.getTracks().forEach((track) => track.stop());
  signal.addEventListener('abort', switchOff);
  try {
    signal.throwIfAborted();
    video.srcObject = stream;
    const [{ readBarcode }] = await Promise.all([import('./barcode-reader.web'), video.play()]);
    while (!closed()) {
      const text = await readBarcode(video);
      if (text && !closed()) onRead(text);
      await new Promise((resolve) => setTimeout(resolve, pauseMs));
    }
  } finally {
    switchOff();
  }
}

/** The camera's picture, filling its parent. The decoder is fetched only once the camera is on. */
export function Scanner({ onRead, onFault }: ScannerProps): ReactNode {
  const video = useRef<HTMLVideoElement>(null);
  const read = useEffectEvent(onRead);
  const fail = useEffectEvent(onFault);

  useEffect(() => {
    if (!video.current) return;
    const closing = new AbortController();
    scan(video.current, (text) => read(text), closing.signal).catch((error: unknown) => {
      if (closing.signal.aborted) return;
      fail(error instanceof DOMException && error.name === 'NotAllowedError' ? 'denied' : 'unavailable');
    });
    return () => closing.abort();
  }, []);

  return (
    <video
      ref={video}
      muted
      playsInline
      aria-hidden
      style={{ width: '100%', height: '100%', objectFit: 'cover' }}
    />
  );
}
