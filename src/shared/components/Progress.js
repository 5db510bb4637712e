import {StyleSheet, View} from 'react-native';
import {useColors} from '../context/ThemeContext';
import AppText from './AppText';

export default function Progress({label, fraction}) {
  const colors = useColors();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={s.progress}>
      <AppText kind="label">{label}</AppText>
      <View style={[s.track, {backgroundColor: colors.hairline}]}>
        <View style={{width: `${percent}%`, backgroundColor: colors.accent}} />
      </View>
    </View>
  );
}

const s = StyleSheet.create({
  progress: {gap: 6},
  track: {flexDirection: 'row', height: 6, borderRadius: 3, overflow: 'hidden'},
});
