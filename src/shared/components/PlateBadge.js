import {StyleSheet, View} from 'react-native';
import {useColors} from '../context/ThemeContext';
import AppText from './AppText';

export default function PlateBadge({plate, kind = 'label'}) {
  const colors = useColors();
  return (
    <View style={[s.badge, {borderColor: colors.outline}]}>
      <AppText kind={kind} style={s.plate}>
        {plate}
      </AppText>
    </View>
  );
}

const s = StyleSheet.create({
  badge: {
    flexShrink: 1,
    paddingHorizontal: 8,
    paddingVertical: 2,
    borderRadius: 8,
    borderWidth: 1.5,
  },
  plate: {letterSpacing: 0.8},
});
