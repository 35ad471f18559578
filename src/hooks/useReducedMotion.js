import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

export const useReducedMotion = create((set) => {
  const handleChange = (reduced) => set(reduced, true);
  AccessibilityInfo.isReduceMotionEnabled().then(handleChange);
  AccessibilityInfo.addEventListener('reduceMotionChanged', handleChange);
  return false;
});
