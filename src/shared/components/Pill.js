import {StyleSheet, View} from 'react-native';
import {RADIUS} from '../constants/layout';
import {useColors} from '../context/ThemeContext';
import AppText from './AppText';

export default function Pill({label, tone = 'neutral', dot}) {
  const {fill, text} = useColors().tones[tone];
  return (
    <View style={[s.pill, {backgroundColor: fill}]}>
      {dot && <View style={[s.dot, {backgroundColor: text}]} />}
      <AppText kind="tag" tone={tone}>
        {label}
      </AppText>
    </View>
  );
}

const s = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: RADIUS.tile,
  },
  dot: {width: 6, height: 6, borderRadius: 3},
});
