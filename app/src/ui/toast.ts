import { create } from 'zustand';

/** A new object for every toast, so that the same words twice restart the timer. */
export const useToast = create<{ shown: { message: string } | null }>(() => ({ shown: null }));

export function toast(message: string): void {
  useToast.setState({ shown: { message } });
}
