import { create } from 'zustand';

import { failureText } from '@/utils/failure';

export const useToast = create<{ toast?: { readonly text: string } }>(() => ({}));

/** A passing line over the screen. */
export function showToast(text: string): void {
  useToast.setState({ toast: { text } });
}

export function showFailure(error: unknown): void {
  showToast(failureText(error));
}

export function hideToast(): void {
  useToast.setState({ toast: undefined });
}
