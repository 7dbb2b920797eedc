import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { FieldError } from '../../../components/common/FieldError';
import { TextField } from '../../../components/common/TextField';
import { useServices } from '../../../contexts/ServicesContext';
import { getCalendarDate, isCalendarDate } from '../../../domain/dates';

const PARTS = [
  { name: 'day', label: 'Day', maxLength: 2, minWidth: 52 },
  { name: 'month', label: 'Month', maxLength: 2, minWidth: 52 },
  { name: 'year', label: 'Year', maxLength: 4, minWidth: 68 },
] as const;

type DateParts = Record<(typeof PARTS)[number]['name'], string>;

interface DateFieldProps {
  label: string;
  /** YYYY-MM-DD. */
  initialDate: string | undefined;
  /** Receives the typed date, undefined once all parts are empty, or the first initialDate while the parts are invalid. */
  onChange: (date: string | undefined) => void;
  isReadOnly: boolean;
}

function splitDate(date = ''): DateParts {
  const [year, month = '', day = ''] = date.split('-');
  return { day, month, year };
}

function joinDate({ day, month, year }: DateParts): string | undefined {
  return day + month + year === ''
    ? undefined
    : `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
}

/** Three labelled parts, because 01/02/2027 means different days in different countries. */
export function DateField({
  label,
  initialDate,
  onChange,
  isReadOnly,
}: DateFieldProps): ReactElement {
  const { clock } = useServices();
  const { fontScale } = useWindowDimensions();
  const [parts, setParts] = useState(splitDate(initialDate));
  const [fallbackDate] = useState(initialDate);
  const typedDate = joinDate(parts);

  function changeParts(nextParts: DateParts): void {
    setParts(nextParts);
    const date = joinDate(nextParts);
    onChange(date === undefined || isCalendarDate(date) ? date : fallbackDate);
  }

  return (
    <View role="group" aria-label={label} style={styles.group}>
      <AppText variant="bodyStrong">{label}</AppText>
      <View style={styles.row}>
        {PARTS.map(({ name, minWidth, ...part }) => (
          <View
            key={name}
            style={[styles.part, { flexBasis: minWidth * fontScale }]}
          >
            <TextField
              {...part}
              inputMode="numeric"
              isCountHidden
              readOnly={isReadOnly}
              value={parts[name]}
              onChangeText={text => changeParts({ ...parts, [name]: text })}
            />
          </View>
        ))}
        {!isReadOnly && (
          <Button
            variant="link"
            label="Today"
            onPress={() =>
              changeParts(splitDate(getCalendarDate(clock.getTime())))
            }
          />
        )}
      </View>
      {typedDate !== undefined && !isCalendarDate(typedDate) && (
        <FieldError message="Enter a real day, month and four-digit year." />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: 4 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    gap: 8,
  },
  part: { flexGrow: 1 },
});
