import Calendar from 'lucide-react-native/icons/calendar';
import X from 'lucide-react-native/icons/x';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {formatLongDate} from '../../../rules/dates';
import {useColors} from '../../context/ThemeContext';
import AppText from '../AppText';
import IconButton from '../IconButton';
import DatePicker from './DatePicker';
import Field, {useFormField, useInputBox} from './Field';

/**
 * A blank one shows `blankLabel`, and its picker opens at `startAt`. An error shows
 * at once, since another field's change may be its cause.
 */
export default function DateField({
  name,
  label,
  required,
  hint,
  blankLabel,
  startAt,
  children,
}) {
  const {t, i18n} = useTranslation();
  const colors = useColors();
  const {value, setValue, anyError: error, view} = useFormField(name);
  const shown = value
    ? formatLongDate(value, i18n.language)
    : (blankLabel ?? t('common.notSet'));
  return (
    <Field ref={view} {...{label, hint, error}} extras={children}>
      <View style={[useInputBox({error}), s.box]}>
        <DatePicker
          {...{label, shown, value, startAt}}
          onChange={date => setValue(date)}
          style={s.picker}>
          <Calendar size={20} color={colors.accent} />
          <AppText color={value ? 'text' : 'quiet'} style={s.date}>
            {shown}
          </AppText>
        </DatePicker>
        {value && !required ? (
          <IconButton
            icon={X}
            color="quiet"
            label={t('common.clearField', {label})}
            onPress={() => setValue('')}
          />
        ) : null}
      </View>
    </Field>
  );
}

const s = StyleSheet.create({
  box: {flexDirection: 'row'},
  picker: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  date: {fontSize: 16},
});
