import compact from 'lodash/compact';
import min from 'lodash/min';
import {
  createContext,
  use,
  useEffect,
  useRef,
  useState,
  type ReactNode,
  type RefObject,
} from 'react';
import {
  Keyboard,
  ScrollView,
  StyleSheet,
  View,
  type ScrollViewProps,
  type Text,
  type ViewStyle,
} from 'react-native';

/** Leaves room above an error for its field. */
const ERROR_SCROLL_MARGIN = 200;

type ErrorRef = RefObject<Text | null>;

const ErrorRefsContext = createContext<Set<ErrorRef> | null>(null);

/** Returns a ref for an error message that the enclosing `FormScrollView` can scroll to. */
export function useErrorRef(): ErrorRef {
  const errorRefs = use(ErrorRefsContext);
  const ref = useRef<Text>(null);

  useEffect(() => {
    errorRefs?.add(ref);
    return () => void errorRefs?.delete(ref);
  }, [errorRefs]);

  return ref;
}

function measureOffsetY(error: Text, content: View): Promise<number> {
  return new Promise((resolve) => error.measureLayout(content, (_x, y) => resolve(y)));
}

interface FormScrollViewProps extends Pick<ScrollViewProps, 'refreshControl' | 'children'> {
  /** Each increment scrolls to the first `FieldError`. */
  failedAttemptCount?: number;
  contentStyle: ViewStyle;
}

export function FormScrollView(props: FormScrollViewProps): ReactNode {
  const { failedAttemptCount, contentStyle, refreshControl, children } = props;
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const [errorRefs] = useState(() => new Set<ErrorRef>());

  useEffect(() => {
    const content = contentRef.current;
    if (!failedAttemptCount || !content) return;

    Keyboard.dismiss();
    const errors = compact([...errorRefs].map(({ current }) => current));
    const measurements = errors.map((error) => measureOffsetY(error, content));
    void Promise.all(measurements).then((offsets) =>
      scrollViewRef.current?.scrollTo({
        y: Math.max(0, (min(offsets) ?? 0) - ERROR_SCROLL_MARGIN),
      }),
    );
  }, [failedAttemptCount, errorRefs]);

  return (
    <ScrollView
      ref={scrollViewRef}
      tabIndex={0}
      contentContainerStyle={styles.grow}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
    >
      <View ref={contentRef} collapsable={false} style={[styles.grow, contentStyle]}>
        <ErrorRefsContext value={errorRefs}>{children}</ErrorRefsContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ grow: { flexGrow: 1 } });
