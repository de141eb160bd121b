import type { Order } from '@coldchain/contract';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useIsOnline } from '../../api/connectivity';
import { ErrorBanner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Row } from '../../ui/layout';
import { SPACING } from '../../ui/theme';
import { useShareRecord } from './queries';
import { useTemperatureStrings } from './strings';

const ACTIONS = [
  { format: 'csv', labelKey: 'shareCsv', variant: 'tinted' },
  { format: 'pdf', labelKey: 'shareReport', variant: 'filled' },
] as const;

export function ShareActions({ order }: { order: Order }): ReactNode {
  const t = useTemperatureStrings();
  const isOnline = useIsOnline();
  const share = useShareRecord(order);
  const pendingFormat = share.isPending ? share.variables : undefined;

  return (
    <>
      <ErrorBanner error={share.error} />
      <Row wrap>
        {ACTIONS.map(({ format, labelKey, variant }) => (
          <Button
            key={format}
            label={t(labelKey)}
            variant={variant}
            isLoading={pendingFormat === format}
            disabled={!isOnline || (share.isPending && pendingFormat !== format)}
            onPress={() => share.mutate(format)}
            style={styles.button}
          />
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, paddingHorizontal: SPACING.md } });
