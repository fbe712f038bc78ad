import { hide } from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';

/** Hides the launch screen once `children`, the first real screen, have rendered. */
export function SplashDismissal({ children }: { children: ReactNode }): ReactNode {
  useEffect(() => hide(), []);
  return children;
}
