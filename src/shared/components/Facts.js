import {StyleSheet, View} from 'react-native';
import AppText from './AppText';

/** @param {{facts: [string, ?string][]}} props Labels and values; an empty value is dropped. */
export default function Facts({facts}) {
  return (
    <View style={s.list}>
      {facts
        .filter(([, value]) => value)
        .map(([label, value]) => (
          <View key={label} style={s.fact}>
            <AppText kind="small" color="quiet" style={s.label}>
              {label}
            </AppText>
            <AppText kind="label" style={s.value}>
              {value}
            </AppText>
          </View>
        ))}
    </View>
  );
}

const s = StyleSheet.create({
  list: {gap: 8},
  fact: {flexDirection: 'row', gap: 8},
  label: {flex: 5},
  value: {flex: 6, fontWeight: '600'},
});
