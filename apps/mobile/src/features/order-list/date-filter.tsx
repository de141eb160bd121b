import { DATE_PRESETS, getPresetRanges, type DateRange } from '@coldchain/domain';
import isEqual from 'lodash/isEqual';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState, type ReactNode } from 'react';

import { useServerTime } from '../../api/server-clock';
import { defineStrings } from '../../i18n/define-strings';
import { Button } from '../../ui/button';
import { ChipGrid } from '../../ui/chip-grid';
import { Dialog } from '../../ui/dialog';
import { Caption } from '../../ui/text';
import { RangeCalendar } from './range-calendar';
import { useOrderListStrings } from './strings';

const useStrings = defineStrings({
  today: { en: 'Today', zh: '今天' },
  yesterday: { en: 'Yesterday', zh: '昨天' },
  last7Days: { en: 'Last 7 days', zh: '近 7 天' },
  thisMonth: { en: 'This month', zh: '本月' },
  lastMonth: { en: 'Last month', zh: '上月' },
  apply: { en: 'Apply', zh: '确定' },
  hint: { en: 'Tap the first day, then the last', zh: '请依次点选开始和结束日期' },
});

interface DateFilterProps {
  value: DateRange | null;
  onChange: (range: DateRange) => void;
}

export function formatDateRange({ fromDate, toDate }: DateRange): string {
  return fromDate === toDate ? fromDate : `${fromDate} – ${toDate}`;
}

/** A preset applies at once. A range from the calendar applies with the button. */
function DateRangeForm({ value, onChange }: DateFilterProps): ReactNode {
  const t = useStrings();
  const listStrings = useOrderListStrings();
  const presetRanges = getPresetRanges(useServerTime());
  const [range, setRange] = useState(value);

  return (
    <>
      <ChipGrid
        minChipWidth="30%"
        label={listStrings('pickupDate')}
        options={DATE_PRESETS.map((preset) => ({ value: preset, label: t(preset) }))}
        value={DATE_PRESETS.find((preset) => isEqual(presetRanges[preset], range))}
        onChange={(preset) => onChange(presetRanges[preset])}
      />
      <RangeCalendar today={presetRanges.today.fromDate} value={range} onChange={setRange} />
      <Caption centered>{range ? formatDateRange(range) : t('hint')}</Caption>
      <Button label={t('apply')} disabled={!range} onPress={() => range && onChange(range)} />
    </>
  );
}

export function DateFilterButton({ value, onChange }: DateFilterProps): ReactNode {
  const t = useOrderListStrings();
  const [isOpen, setIsOpen] = useState(false);

  function applyRange(range: DateRange): void {
    setIsOpen(false);
    onChange(range);
  }

  return (
    <>
      <Button
        variant="plain"
        icon={CalendarDays}
        label={t('pickupDate')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Dialog title={t('pickupDate')} onClose={() => setIsOpen(false)}>
          <DateRangeForm value={value} onChange={applyRange} />
        </Dialog>
      )}
    </>
  );
}
