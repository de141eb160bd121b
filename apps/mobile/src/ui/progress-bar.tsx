import times from 'lodash/times';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from './layout';
import { useTheme } from './theme';

/** Decorative: the progress must also be stated in text. */
export function ProgressBar({
  completedCount,
  totalCount,
}: {
  completedCount: number;
  totalCount: number;
}): ReactNode {
  const { colors } = useTheme();

  return (
    <Row aria-hidden gap="xs">
      {times(totalCount, (index) => (
        <View
          key={index}
          style={[
            styles.segment,
            { backgroundColor: index < completedCount ? colors.primary : colors.border },
          ]}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ segment: { flex: 1, height: 4, borderRadius: 2 } });
