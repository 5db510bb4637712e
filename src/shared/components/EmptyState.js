import {StyleSheet, View} from 'react-native';
import {GAP} from '../constants/layout';
import AppText from './AppText';
import IconTile from './IconTile';

/** `children` are the buttons that say what to do next. */
export default function EmptyState({icon, tone, title, message, children}) {
  return (
    <View style={s.empty}>
      <IconTile icon={icon} tone={tone} size={72} />
      <AppText role="heading" aria-level={2} kind="title" centered>
        {title}
      </AppText>
      {message ? (
        <AppText color="quiet" centered>
          {message}
        </AppText>
      ) : null}
      {children && <View style={s.buttons}>{children}</View>}
    </View>
  );
}

const s = StyleSheet.create({
  empty: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: GAP,
    paddingHorizontal: 8,
    paddingVertical: 24,
  },
  buttons: {alignSelf: 'stretch', gap: 8, marginTop: 8},
});
