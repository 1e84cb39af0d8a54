import { create } from 'zustand';

interface Toasts {
  /** A new object for every toast, so that the same words twice restart the timer. */
  shown: { message: string } | null;
  /** The places that can show it. The last is in front. */
  layers: string[];
}

export const useToast = create<Toasts>(() => ({ shown: null, layers: [] }));

export function toast(message: string): void {
  useToast.setState({ shown: { message } });
}
