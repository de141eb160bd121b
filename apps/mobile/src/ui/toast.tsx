import { SECOND } from '@coldchain/domain';
import { atom, useAtom, useSetAtom } from 'jotai';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnnouncement } from './announcement';
import { Icon } from './icon';
import { Row } from './layout';
import { HEADER_HEIGHT } from './screen';
import { Text } from './text';
import { RADII, SPACING, useTheme, type Tone } from './theme';

const SUCCESS_DURATION_MS = 4 * SECOND;
const PROBLEM_DURATION_MS = 10 * SECOND;

const ICONS = { success: CircleCheck, warning: CircleAlert };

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
  const { colors } = useTheme();
  useAnnouncement(toast?.title);

  useEffect(() => {
    if (!toast) return;
    const durationMs = toast.tone === 'success' ? SUCCESS_DURATION_MS : PROBLEM_DURATION_MS;
    const timer = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timer);
  }, [toast, setToast]);

  if (!toast) return null;
  return (
    <Row
      role="status"
      gap="md"
      style={[styles.toast, { top: top + HEADER_HEIGHT, backgroundColor: colors[toast.tone] }]}
    >
      <Icon icon={ICONS[toast.tone]} color="onTone" />
      <Text bold color="onTone" style={styles.title}>
        {toast.title}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    padding: SPACING.lg,
    borderRadius: RADII.control,
    boxShadow: '0 4px 16px rgba(4, 10, 20, 0.25)',
    pointerEvents: 'none',
  },
  title: { flex: 1 },
});
