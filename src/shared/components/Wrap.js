import {StyleSheet, View} from 'react-native';

/** Small things in a line, which wrap when it is full. `spread` pushes them apart. */
export default function Wrap({spread, children}) {
  return <View style={[s.line, spread && s.spread]}>{children}</View>;
}

const s = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
    rowGap: 4,
  },
  spread: {justifyContent: 'space-between'},
});
