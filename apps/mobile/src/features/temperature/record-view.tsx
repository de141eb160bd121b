import type { ExcursionEntry, Order } from '@coldchain/contract';
import Thermometer from 'lucide-react-native/icons/thermometer';
import { useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Card } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { Column } from '../../ui/layout';
import { QueryPlaceholder, QueryView } from '../../ui/query-view';
import { useRefreshControl } from '../../ui/refresh-control';
import { CONTENT_STYLE } from '../../ui/screen';
import { AcknowledgedAlerts, OpenAlerts } from '../alerts/order-alerts';
import { ExcursionsCard } from './excursions-card';
import { LateStepsBanner } from './late-steps-banner';
import { useExcursionHistory, useTemperatureRecord } from './queries';
import { RangePicker } from './range-picker';
import { WHOLE_TRIP } from './range-selection';
import { SensorPicker } from './sensor-picker';
import { StatisticsCard } from './statistics-card';
import { useTemperatureStrings } from './strings';
import { SuspectProbeBanner } from './suspect-probe-banner';
import { TemperatureChart } from './temperature-chart';

const COLLAPSED_ALERT_COUNT = 10;

/** Has its own scroll view, so that selecting an excursion can scroll back to the chart. */
export function RecordView({ order }: { order: Order }): ReactNode {
  const t = useTemperatureStrings();
  const scrollViewRef = useRef<ScrollView>(null);
  const [selection, setSelection] = useState(WHOLE_TRIP);
  const [hiddenSensorIds, setHiddenSensorIds] = useState<string[]>([]);
  const recordQuery = useTemperatureRecord(order, selection);
  const historyQuery = useExcursionHistory(order);
  const refreshControl = useRefreshControl(() =>
    Promise.all([recordQuery.refetch(), historyQuery.refetch()]),
  );
  const isRecordEmpty = recordQuery.data?.series.length === 0 && !historyQuery.data?.revisedCount;

  function showExcursion(excursion: ExcursionEntry): void {
    setSelection({ kind: 'excursion', excursion });
    setHiddenSensorIds(hiddenSensorIds.filter((sensorId) => sensorId !== excursion.sensorId));
    scrollViewRef.current?.scrollTo({ y: 0 });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      tabIndex={0}
      contentContainerStyle={CONTENT_STYLE}
      refreshControl={refreshControl}
    >
      <OpenAlerts order={order} />
      <LateStepsBanner
        lateSteps={order.lateSteps}
        stopCount={order.stops.length}
        excludedReadings={recordQuery.data?.excludedReadings}
      />
      {!isRecordEmpty && <RangePicker selection={selection} onChange={setSelection} />}
      <QueryView query={recordQuery}>
        {(record) =>
          isRecordEmpty ? (
            <EmptyState icon={Thermometer} title={t('noReadings')} detail={t('noReadingsHint')} />
          ) : (
            <Column
              gap="md"
              aria-busy={recordQuery.isPlaceholderData}
              style={recordQuery.isPlaceholderData && styles.loading}
            >
              <SuspectProbeBanner record={record} />
              <Card>
                <TemperatureChart
                  record={record}
                  stops={order.stops}
                  hiddenSensorIds={hiddenSensorIds}
                />
                {record.series.length > 1 && (
                  <SensorPicker
                    record={record}
                    hiddenSensorIds={hiddenSensorIds}
                    onChange={setHiddenSensorIds}
                  />
                )}
              </Card>
              {historyQuery.data ? (
                <ExcursionsCard
                  history={historyQuery.data}
                  isUnloaded={order.unloadedAt !== null}
                  onSelect={showExcursion}
                />
              ) : (
                <QueryPlaceholder query={historyQuery} />
              )}
              <StatisticsCard record={record} hiddenSensorIds={hiddenSensorIds} />
            </Column>
          )
        }
      </QueryView>
      <AcknowledgedAlerts order={order} collapsedCount={COLLAPSED_ALERT_COUNT} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({ loading: { opacity: 0.5 } });
