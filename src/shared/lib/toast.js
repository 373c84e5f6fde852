import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

const SHOWN_MS = 2500;

export const useToast = create(() => ({ text: '' }));

let timer;

/** Confirms something briefly. Errors do not belong here: they are shown in place. */
export function showToast(text) {
  clearTimeout(timer);
  useToast.setState({ text });
  AccessibilityInfo.announceForAccessibility(text);
  timer = setTimeout(() => useToast.setState({ text: '' }), SHOWN_MS);
}
