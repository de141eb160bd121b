import type { Departure } from '@coldchain/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Row } from '../../ui/layout';
import { Caption, Text } from '../../ui/text';
import { useDepartureText, type RouteDuration } from './departure-text';

/** Each phrase is its own text, so that a line wraps between phrases and not within a date. */
const splitPhrases = (text: string): string[] => text.replaceAll(' · ', ' · \n').split('\n');

/** Fills the row that contains it. */
export function DepartureLines({
  departure,
  legDurationsSec,
}: RouteDuration & { departure: Departure }): ReactNode {
  const { headline, times } = useDepartureText({ legDurationsSec })(departure);

  return (
    <Column fill>
      <Row wrap style={styles.phrases}>
        {splitPhrases(headline).map((phrase) => (
          <Text key={phrase} bold>
            {phrase}
          </Text>
        ))}
      </Row>
      <Row wrap style={styles.phrases}>
        {splitPhrases(times).map((phrase) => (
          <Caption key={phrase}>{phrase}</Caption>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ phrases: { gap: 0 } });
