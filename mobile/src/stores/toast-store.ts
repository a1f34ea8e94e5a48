import { create } from 'zustand';

/** The toast is an object, so that a repeated message restarts its timer. */
export const useToastStore = create<{ toast: { message: string } | null }>(() => ({ toast: null }));

export function showToast(message: string): void {
  useToastStore.setState({ toast: { message } });
}
