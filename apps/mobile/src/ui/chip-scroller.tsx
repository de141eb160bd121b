import clamp from 'lodash/clamp';
import { useEffect, useRef, useState, type ReactNode, type RefObject } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SPACING } from './theme';

interface ChipScrollerProps {
  selectedChipRef: RefObject<View | null>;
  selectedLabel: string | undefined;
  children: ReactNode;
}

/** One line of chips. It scrolls by the least distance that shows the selected chip whole. */
export function ChipScroller({
  selectedChipRef,
  selectedLabel,
  children,
}: ChipScrollerProps): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const scrollOffsetRef = useRef(0);
  const [viewportWidth, setViewportWidth] = useState(0);

  useEffect(() => {
    if (viewportWidth === 0 || !contentRef.current) return;

    selectedChipRef.current?.measureLayout(contentRef.current, (left, _top, width) => {
      const x = clamp(scrollOffsetRef.current, left + width + SPACING.xs - viewportWidth, left);
      scrollViewRef.current?.scrollTo({ x, animated: false });
    });
  }, [selectedChipRef, selectedLabel, viewportWidth]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => {
        scrollOffsetRef.current = nativeEvent.contentOffset.x;
      }}
      onLayout={({ nativeEvent }) => setViewportWidth(nativeEvent.layout.width)}
      style={styles.scroller}
    >
      <View ref={contentRef} collapsable={false}>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ scroller: { flexGrow: 0, flexShrink: 0 } });
