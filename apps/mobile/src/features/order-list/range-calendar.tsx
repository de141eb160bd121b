import { getFirstOfMonth, listDatesOfMonth, type DateRange } from '@coldchain/domain';
import chunk from 'lodash/chunk';
import times from 'lodash/times';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { defineStrings } from '../../i18n/define-strings';
import { useLanguage } from '../../i18n/language';
import { IconButton } from '../../ui/button';
import { Column, Row } from '../../ui/layout';
import { Caption, Text } from '../../ui/text';
import { MIN_TOUCH_SIZE, RADII, SPACING, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

const DAYS_PER_WEEK = 7;
/** Every month gets six rows, so the buttons do not move between months. */
const WEEK_COUNT = 6;
const MONTH_FORMAT = { year: 'numeric', month: 'long', timeZone: 'UTC' } as const;

const useStrings = defineStrings({
  previousMonth: { en: 'Previous month', zh: '上个月' },
  nextMonth: { en: 'Next month', zh: '下个月' },
  weekdays: { en: 'Mo Tu We Th Fr Sa Su', zh: '一 二 三 四 五 六 日' },
});

/** Weeks start on Monday. A cell outside the month is undefined. */
function listWeeks(firstOfMonth: string): (string | undefined)[][] {
  const dates = listDatesOfMonth(firstOfMonth);
  const leadingCellCount = (new Date(firstOfMonth).getUTCDay() + DAYS_PER_WEEK - 1) % DAYS_PER_WEEK;
  const cells = times(WEEK_COUNT * DAYS_PER_WEEK, (index) => dates[index - leadingCellCount]);
  return chunk(cells, DAYS_PER_WEEK);
}

function MonthHeader({
  firstOfMonth,
  onChange,
}: {
  firstOfMonth: string;
  onChange: (firstOfMonth: string) => void;
}): ReactNode {
  const t = useStrings();
  const language = useLanguage();

  return (
    <>
      <Row spread>
        <IconButton
          label={t('previousMonth')}
          icon={ChevronLeft}
          onPress={() => onChange(getFirstOfMonth(firstOfMonth, -1))}
        />
        <Text bold>{new Date(firstOfMonth).toLocaleDateString(language, MONTH_FORMAT)}</Text>
        <IconButton
          label={t('nextMonth')}
          icon={ChevronRight}
          onPress={() => onChange(getFirstOfMonth(firstOfMonth, 1))}
        />
      </Row>
      <Row aria-hidden style={styles.week}>
        {t('weekdays')
          .split(' ')
          .map((weekday) => (
            <Caption key={weekday} centered style={styles.cell}>
              {weekday}
            </Caption>
          ))}
      </Row>
    </>
  );
}

interface DayCellProps {
  date: string;
  isToday: boolean;
  range: DateRange | null;
  onPress: () => void;
}

function DayCell({ date, isToday, range, onPress }: DayCellProps): ReactNode {
  const { colors, tints } = useTheme();
  const isInRange = range !== null && range.fromDate <= date && date <= range.toDate;
  const isRangeEnd = date === range?.fromDate || date === range?.toDate;

  return (
    <Touchable
      role="checkbox"
      aria-label={date}
      aria-checked={isInRange}
      onPress={onPress}
      style={[
        styles.cell,
        isInRange && { backgroundColor: tints.primary },
        isRangeEnd && { backgroundColor: colors.primary, borderRadius: RADII.control },
      ]}
    >
      <Text centered bold={isRangeEnd || isToday} color={isRangeEnd ? 'onTone' : 'text'}>
        {new Date(date).getUTCDate()}
      </Text>
    </Touchable>
  );
}

interface RangeCalendarProps {
  today: string;
  value: DateRange | null;
  onChange: (range: DateRange) => void;
}

/** The first tap selects one day, and the second extends the range to another. */
export function RangeCalendar({ today, value, onChange }: RangeCalendarProps): ReactNode {
  const [firstOfMonth, setFirstOfMonth] = useState(getFirstOfMonth(value?.toDate ?? today));
  const [anchorDate, setAnchorDate] = useState<string | null>(null);

  function selectDate(date: string): void {
    const otherDate = anchorDate ?? date;
    onChange(
      date < otherDate
        ? { fromDate: date, toDate: otherDate }
        : { fromDate: otherDate, toDate: date },
    );
    setAnchorDate(anchorDate ? null : date);
  }

  return (
    <Column style={styles.calendar}>
      <MonthHeader firstOfMonth={firstOfMonth} onChange={setFirstOfMonth} />
      {listWeeks(firstOfMonth).map((week, weekIndex) => (
        <Row key={weekIndex} style={styles.week}>
          {week.map((date, dayIndex) =>
            date ? (
              <DayCell
                key={date}
                date={date}
                isToday={date === today}
                range={value}
                onPress={() => selectDate(date)}
              />
            ) : (
              <Column key={dayIndex} fill />
            ),
          )}
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  // Seven 44-point cells need part of the dialog's padding on a 320-point screen.
  calendar: { marginHorizontal: -SPACING.md },
  week: { gap: 0, minHeight: MIN_TOUCH_SIZE },
  cell: { flex: 1 },
});
