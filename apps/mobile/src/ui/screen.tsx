import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useLayoutEffect, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useCommonStrings } from '../i18n/common-strings';
import { useAppNavigation } from '../navigation/routes';
import { IconButton } from './button';
import { FormScrollView } from './form-scroll-view';
import { Column, Row } from './layout';
import { PinnedFooter, PinnedSubheader } from './pinned-bars';
import { useRefreshControl } from './refresh-control';
import { Text } from './text';
import { SPACING, useTheme } from './theme';

export const HEADER_HEIGHT = 56;

/** The padding and gap of a screen's content. */
export const CONTENT_STYLE = { padding: SPACING.lg, paddingTop: SPACING.sm, gap: SPACING.md };

interface ScreenProps {
  title: string;
  /** A tab or a standalone page, which has no back button. */
  isRoot?: boolean;
  onBack?: () => void;
  headerAction?: ReactNode;
  /** Pinned below the title. */
  subheader?: ReactNode;
  /** Pinned at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** Set to false if `children` is itself a scrolling list. */
  scrollable?: boolean;
  onRefresh?: () => Promise<unknown>;
  /** Each increment scrolls to the first `FieldError`. */
  failedAttemptCount?: number;
  children: ReactNode;
}

function Header({ title, isRoot, onBack, headerAction }: ScreenProps): ReactNode {
  const t = useCommonStrings();
  const navigation = useAppNavigation();
  useLayoutEffect(() => navigation.setOptions({ title }), [navigation, title]);

  return (
    <Row gap="xs" style={[styles.header, isRoot && styles.rootHeader]}>
      {!isRoot && (
        <IconButton
          label={t('back')}
          icon={ChevronLeft}
          onPress={onBack ?? (() => navigation.goBack())}
        />
      )}
      <Text role="heading" size="title" style={styles.fill}>
        {title}
      </Text>
      {headerAction}
    </Row>
  );
}

export function Screen(props: ScreenProps): ReactNode {
  const { isRoot, subheader, footer, scrollable = true, onRefresh, children } = props;
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh);
  const footerColor = footer ? colors.surface : colors.background;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={isRoot ? 0 : -insets.bottom}
      style={[styles.fill, { paddingTop: insets.top, backgroundColor: colors.background }]}
    >
      <Header {...props} />
      {subheader ? <PinnedSubheader>{subheader}</PinnedSubheader> : null}

      {scrollable ? (
        <FormScrollView
          failedAttemptCount={props.failedAttemptCount}
          contentStyle={CONTENT_STYLE}
          refreshControl={refreshControl}
        >
          {children}
        </FormScrollView>
      ) : (
        <Column fill>{children}</Column>
      )}

      {footer ? <PinnedFooter>{footer}</PinnedFooter> : null}
      {!isRoot && <Column style={{ backgroundColor: footerColor, height: insets.bottom }} />}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { minHeight: HEADER_HEIGHT, paddingHorizontal: SPACING.xs },
  rootHeader: { paddingLeft: SPACING.lg },
});
