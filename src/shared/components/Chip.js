import {StyleSheet, View} from 'react-native';
import {RADIUS} from '../constants/layout';
import {useColors} from '../context/ThemeContext';
import AppText from './AppText';
import Tappable from './Tappable';

/** A one-tap value. Given `selected`, true or false, it is one of a set of choices. */
export default function Chip({label, selected, children, ...props}) {
  const colors = useColors();
  const choice = selected !== undefined && {
    role: 'radio',
    'aria-checked': selected,
  };
  const look = selected
    ? {backgroundColor: colors.tones.accent.fill, borderColor: colors.accent}
    : {backgroundColor: colors.card, borderColor: colors.hairline};
  return (
    <Tappable style={s.target} {...choice} {...props}>
      <View style={[s.chip, look]}>
        {children}
        <AppText
          kind="label"
          tone={selected ? 'accent' : 'neutral'}
          numberOfLines={1}>
          {label}
        </AppText>
      </View>
    </Tappable>
  );
}

const s = StyleSheet.create({
  target: {justifyContent: 'center', maxWidth: 280},
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: 9,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
  },
});
