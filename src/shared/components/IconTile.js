import {StyleSheet, View} from 'react-native';
import {useColors} from '../context/ThemeContext';

export default function IconTile({icon: Icon, tone = 'accent', size = 40}) {
  const {fill, text} = useColors().tones[tone];
  const shape = {width: size, height: size, borderRadius: size * 0.3};
  return (
    <View style={[s.tile, shape, {backgroundColor: fill}]}>
      <Icon size={size / 2} color={text} />
    </View>
  );
}

const s = StyleSheet.create({
  tile: {alignItems: 'center', justifyContent: 'center'},
});
