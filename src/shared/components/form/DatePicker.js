import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, Platform, StyleSheet} from 'react-native';
import {
  FIRST_DATE,
  LAST_DATE,
  toCalendarDate,
  toLocalNoon,
} from '../../../rules/dates';
import Button from '../Button';
import ButtonRow from '../ButtonRow';
import Dialog from '../Dialog';
import Tappable from '../Tappable';

const pickerProps = (date, onPick) => ({
  mode: 'date',
  value: toLocalNoon(date),
  minimumDate: toLocalNoon(FIRST_DATE),
  maximumDate: toLocalNoon(LAST_DATE),
  onValueChange: (_event, picked) => onPick(toCalendarDate(picked)),
});

/** Opens the system's calendar when its children are tapped. */
export default function DatePicker({
  label,
  shown,
  value,
  startAt,
  onChange,
  ...props
}) {
  const {t, i18n} = useTranslation();
  const [picked, setPicked] = useState(null);
  const close = () => setPicked(null);

  function open() {
    Keyboard.dismiss();
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open(pickerProps(value || startAt, onChange));
    } else {
      setPicked(value || startAt);
    }
  }

  function accept() {
    onChange(picked);
    close();
  }

  return (
    <>
      <Tappable
        aria-label={label}
        aria-valuetext={shown}
        onPress={open}
        {...props}
      />
      {picked && (
        <Dialog title={label} onClose={close}>
          <DateTimePicker
            display="inline"
            locale={i18n.language}
            style={s.calendar}
            {...pickerProps(picked, setPicked)}
          />
          <ButtonRow>
            <Button kind="neutral" label={t('common.cancel')} onPress={close} />
            <Button label={t('common.done')} onPress={accept} />
          </ButtonRow>
        </Dialog>
      )}
    </>
  );
}

const s = StyleSheet.create({
  calendar: {alignSelf: 'center'},
});
