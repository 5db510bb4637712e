import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {FIRST_DATE, LAST_DATE, parseCalendarDate} from '../../../rules/dates';

const COVER = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  opacity: 0,
  cursor: 'pointer',
};

/** The browser's own date input, unseen, over the children that show its value. */
export default function DatePicker({label, value, onChange, style, children}) {
  // A date is half typed for a while, and only a whole one is passed on.
  const [typing, setTyping] = useState(null);
  const [isFocused, setIsFocused] = useState(false);

  function change({target}) {
    const date = parseCalendarDate(target.value);
    setTyping(date ? null : target.value);
    if (date) {
      onChange(date);
    }
  }

  return (
    <View style={[style, isFocused && s.focused]}>
      {children}
      <input
        type="date"
        aria-label={label}
        min={FIRST_DATE}
        max={LAST_DATE}
        value={typing ?? value}
        onChange={change}
        onClick={({target}) => target.showPicker()}
        onFocus={() => setIsFocused(true)}
        onBlur={() => {
          setIsFocused(false);
          setTyping(null);
        }}
        style={COVER}
      />
    </View>
  );
}

const s = StyleSheet.create({
  focused: {outlineStyle: 'auto', borderRadius: 13},
});
