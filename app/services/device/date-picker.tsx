import type { Language } from '@pencilled/core/fields';
import DateTimePicker from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { type ReactNode, useState } from 'react';
import { Button, Modal, Platform, Pressable, StyleSheet, View } from 'react-native';

import { COLOURS, RADIUS, type Scheme } from '@/constants/theme';

export interface DatePickerProps {
  readonly mode: 'date' | 'time';
  /** A `YYYY-MM-DD` day or an `HH:MM` time. */
  readonly value: string;
  readonly label: string;
  readonly doneLabel: string;
  readonly language: Language;
  readonly scheme: Scheme;
  readonly onChange: (value: string) => void;
  readonly onClose: () => void;
}

export type DatePicker = (props: DatePickerProps) => ReactNode;

const PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };
/** A time is picked on this day, when no country's clocks changed. */
const PLAIN_DAY = '2024-06-12';

function toDate({ mode, value }: DatePickerProps): Date {
  return parseISO(mode === 'date' ? `${value}T12:00` : `${PLAIN_DAY}T${value}`);
}

function finish({ mode, onChange, onClose }: DatePickerProps, picked: Date): void {
  onClose();
  onChange(format(picked, PATTERNS[mode]));
}

function AndroidDialog(props: DatePickerProps): ReactNode {
  return (
    <DateTimePicker
      is24Hour
      mode={props.mode}
      value={toDate(props)}
      onValueChange={(_event, picked) => finish(props, picked)}
      onDismiss={props.onClose}
    />
  );
}

/** iOS's wheels report only a change, so picking the value that they start on needs a button. */
function IosWheels(props: DatePickerProps): ReactNode {
  const { mode, label, doneLabel, language, scheme, onClose } = props;
  const [picked, setPicked] = useState(() => toDate(props));
  const colours = COLOURS[scheme];

  return (
    <Modal transparent supportedOrientations={['portrait', 'landscape']} onRequestClose={onClose}>
      <View style={[styles.scrim, { backgroundColor: colours.scrim }]}>
        <Pressable aria-hidden onPress={onClose} style={StyleSheet.absoluteFill} />
        <View style={[styles.panel, { backgroundColor: colours.page }]}>
          <DateTimePicker
            display="spinner"
            mode={mode}
            value={picked}
            accessibilityLabel={label}
            locale={language === 'ru' ? 'ru-RU' : 'en-GB'}
            themeVariant={scheme}
            onValueChange={(_event, date) => setPicked(date)}
          />
          <Button title={doneLabel} color={colours.accent} onPress={() => finish(props, picked)} />
        </View>
      </View>
    </Modal>
  );
}

export const SystemDatePicker: DatePicker = Platform.OS === 'android' ? AndroidDialog : IosWheels;

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  panel: { paddingVertical: 12, borderRadius: RADIUS.sheet },
});
