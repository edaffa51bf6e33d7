import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import moment from 'moment';
import { useState } from 'react';
import {
  Button,
  Modal,
  Platform,
  PlatformColor,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import { lightPalette } from '../Theme/palettes.js';

// iOS has a calendar but no dialog. Its calendar reports no tap on the day
// already shown, so the choice is confirmed with a button.
const CalendarDialog = ({ value, onChoose, onClose, ...range }) => {
  const [day, setDay] = useState(value);
  const background = { backgroundColor: PlatformColor('systemBackground') };
  return (
    <Modal transparent animationType="fade" onRequestClose={onClose}>
      <View style={styles.scrim}>
        <View style={[styles.dialog, background]}>
          <DateTimePicker
            {...range}
            display="inline"
            value={day}
            onValueChange={(_event, picked) => setDay(picked)}
          />
          <View style={styles.buttons}>
            <Button title="Cancel" onPress={onClose} />
            <Button title="Done" onPress={() => onChoose(day)} />
          </View>
        </View>
      </View>
    </Modal>
  );
};

// `children` is the field's look; pressing it opens the platform's calendar.
const DateField = ({ label, value, onChange, style, children, ...limits }) => {
  const [dialogOpen, setDialogOpen] = useState(false);
  const range = {
    minimumDate: limits.minimumDate ?? undefined,
    maximumDate: limits.maximumDate ?? undefined,
  };
  const firstShown = value ?? range.maximumDate ?? new Date();
  const choose = day => {
    setDialogOpen(false);
    onChange(moment(day).startOf('day').toDate());
  };
  const open = () =>
    Platform.OS === 'android'
      ? DateTimePickerAndroid.open({
          ...range,
          value: firstShown,
          onValueChange: (_event, day) => choose(day),
        })
      : setDialogOpen(true);

  return (
    <>
      <Pressable
        role="button"
        aria-label={label}
        aria-valuetext={value ? moment(value).format('LL') : undefined}
        onPress={open}
        style={({ pressed }) => [style, pressed && styles.pressed]}
      >
        {children}
      </Pressable>
      {dialogOpen && (
        <CalendarDialog
          {...range}
          value={firstShown}
          onChoose={choose}
          onClose={() => setDialogOpen(false)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: lightPalette.scrim,
  },
  dialog: { borderRadius: 8, paddingVertical: 8 },
  buttons: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: 16,
  },
});

export default DateField;
