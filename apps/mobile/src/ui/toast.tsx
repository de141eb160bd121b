import { SECOND } from '@coldchain/domain';
import { atom, useAtom, useSetAtom } from 'jotai';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnnouncement } from './announcement';
import { Banner } from './banner';
import { HEADER_HEIGHT } from './screen';
import { RADII, SPACING, type Tone } from './theme';

const SUCCESS_DURATION_MS = 4 * SECOND;
const PROBLEM_DURATION_MS = 10 * SECOND;

interface Toast {
  tone: Extract<Tone, 'success' | 'warning'>;
  title: string;
}

const toastAtom = atom<Toast | null>(null);

/** Returns a function that states an action's outcome, also after its dialog or screen has closed. */
export function useShowToast(): (toast: Toast) => void {
  return useSetAtom(toastAtom);
}

/** Floats below the screen's title, and lets touches through. */
export function ToastHost(): ReactNode {
  const [toast, setToast] = useAtom(toastAtom);
  const { top } = useSafeAreaInsets();
  useAnnouncement(toast?.title);

  useEffect(() => {
    if (!toast) return;
    const durationMs = toast.tone === 'success' ? SUCCESS_DURATION_MS : PROBLEM_DURATION_MS;
    const timer = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timer);
  }, [toast, setToast]);

  if (!toast) return null;
  return (
    <View role="status" style={[styles.toast, { top: top + HEADER_HEIGHT }]}>
      <Banner {...toast} />
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    borderRadius: RADII.control,
    boxShadow: '0 4px 16px rgba(4, 10, 20, 0.25)',
    pointerEvents: 'none',
  },
});
