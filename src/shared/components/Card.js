import {Children, Fragment} from 'react';
import {StyleSheet, View} from 'react-native';
import {GAP, GUTTER, RADIUS} from '../constants/layout';
import {useColors} from '../context/ThemeContext';
import Tappable from './Tappable';

/** With `divided`, the children are rows that bring their own padding. */
export default function Card({divided, style, children, ...props}) {
  const colors = useColors();
  const Surface = props.onPress ? Tappable : View;
  const surface = {backgroundColor: colors.card, borderColor: colors.hairline};
  const divider = (
    <View style={[s.divider, {backgroundColor: colors.hairline}]} />
  );
  return (
    <Surface style={[s.card, surface, !divided && s.padded, style]} {...props}>
      {divided
        ? Children.toArray(children).map((row, index) => (
            <Fragment key={row.key}>
              {index > 0 && divider}
              {row}
            </Fragment>
          ))
        : children}
    </Surface>
  );
}

const s = StyleSheet.create({
  card: {borderRadius: RADIUS.card, borderWidth: 1},
  padded: {padding: GUTTER, gap: GAP},
  divider: {height: 1, marginHorizontal: GUTTER},
});
