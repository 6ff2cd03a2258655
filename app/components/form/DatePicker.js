import DateTimePicker from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { useState } from 'react';
import { Keyboard, Platform, StyleSheet } from 'react-native';
import { colors } from '../../styles/tokens';
import { formatDate, toCalendarDate } from '../../utils/dates';
import { Button } from '../common/Button';
import { Icon } from '../common/Icon';
import { Sheet } from '../common/Sheet';
import { Tap } from '../common/Tap';
import { Text } from '../common/Text';

export function DatePicker({ label, value, onChange }) {
  // The day under the finger while the picker is open, else null.
  const [shown, setShown] = useState(null);
  const [today] = useState(() => dayjs().startOf('day').toDate());
  const close = () => setShown(null);

  function open() {
    Keyboard.dismiss();
    setShown(value ? dayjs(value).toDate() : today);
  }

  function choose(date) {
    close();
    onChange(toCalendarDate(date));
  }

  const picker = { mode: 'date', value: shown ?? today, minimumDate: today };
  const text = value ? formatDate(value) : 'Pick a date';
  return (
    <>
      <Icon name="calendar-outline" color="muted" />
      <Tap label={`${label}: ${text}`} style={styles.value} onPress={open}>
        <Text variant="large" color={value ? 'text' : 'muted'}>
          {text}
        </Text>
      </Tap>
      {/* Android's picker is a dialog of its own. On iOS it is a view, which needs a sheet. */}
      {Platform.OS === 'android' ? (
        shown && (
          <DateTimePicker {...picker} onValueChange={(_, date) => choose(date)} onDismiss={close} />
        )
      ) : (
        <Sheet
          visible={shown !== null}
          title={label}
          onClose={close}
          footer={<Button title="Done" onPress={() => choose(shown)} />}
        >
          <DateTimePicker
            {...picker}
            display="inline"
            themeVariant="light"
            accentColor={colors.brand}
            onValueChange={(_, date) => setShown(date)}
            style={styles.calendar}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1, justifyContent: 'center' },
  calendar: { alignSelf: 'center' },
});
