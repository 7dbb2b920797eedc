import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LIMITS, TEXT_LIMITS } from '../../domain/limits';
import { Button } from './Button';
import { FieldLabel } from './FieldLabel';
import { IconButton } from './IconButton';
import { TextField } from './TextField';

interface MemberFieldsProps {
  initialMembers: string[];
  /** Receives the trimmed members, without the blank rows. */
  onChange: (members: string[]) => void;
  isReadOnly?: boolean;
}

export function MemberFields({
  initialMembers,
  onChange,
  isReadOnly,
}: MemberFieldsProps): ReactElement {
  const [rows, setRows] = useState(initialMembers);
  const [addedIndex, setAddedIndex] = useState<number>();
  const isFull = rows.length >= LIMITS.centerMemberCount;

  function updateRows(nextRows: string[]): void {
    setRows(nextRows);
    onChange(nextRows.map(row => row.trim()).filter(row => row !== ''));
  }

  function addRow(): void {
    setAddedIndex(rows.length);
    setRows([...rows, '']);
  }

  return (
    <View>
      <FieldLabel
        text={`Members · ${rows.length} of ${LIMITS.centerMemberCount}`}
      />
      <View style={styles.list}>
        {rows.map((row, index) => (
          <View key={index} style={styles.row}>
            <View style={styles.field}>
              <TextField
                label={`Member ${index + 1}`}
                isLabelHidden
                placeholder="Name, age or role"
                value={row}
                maxLength={TEXT_LIMITS.centerMember}
                readOnly={isReadOnly}
                autoFocus={index === addedIndex}
                autoCapitalize="words"
                onChangeText={text =>
                  updateRows(
                    rows.map((other, otherIndex) =>
                      otherIndex === index ? text : other,
                    ),
                  )
                }
                onSubmitEditing={
                  index === rows.length - 1 && row !== '' && !isFull
                    ? addRow
                    : undefined
                }
              />
            </View>
            {!isReadOnly && (
              <IconButton
                icon={X}
                label={`Remove member ${index + 1}`}
                onPress={() =>
                  updateRows(
                    rows.filter((_row, otherIndex) => otherIndex !== index),
                  )
                }
              />
            )}
          </View>
        ))}
        {!isReadOnly && !isFull && (
          <Button
            variant="tinted"
            icon={Plus}
            label="Add a member"
            onPress={addRow}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 8 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  field: { flex: 1 },
});
