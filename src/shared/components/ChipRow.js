import {ScrollView, StyleSheet, View} from 'react-native';
import {GUTTER} from '../constants/layout';

/** Chips that wrap, or with `scrolls` keep to one line out to the screen's edges. */
export default function ChipRow({scrolls, label, children}) {
  const group = label && {role: 'radiogroup', 'aria-label': label};
  if (!scrolls) {
    return (
      <View style={s.wrapped} {...group}>
        {children}
      </View>
    );
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={s.scroller}
      contentContainerStyle={s.line}
      {...group}>
      {children}
    </ScrollView>
  );
}

const s = StyleSheet.create({
  wrapped: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 8},
  scroller: {marginHorizontal: -GUTTER, flexGrow: 0},
  line: {paddingHorizontal: GUTTER, gap: 8},
});
