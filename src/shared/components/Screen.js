import {useTranslation} from 'react-i18next';
import {KeyboardAvoidingView, ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {GAP, GUTTER, MAX_WIDTH} from '../constants/layout';
import {useColors} from '../context/ThemeContext';
import Header from './Header';

/**
 * A header, a body that scrolls, and a footer that stays above the keyboard and the
 * home indicator. With `fixed` the body is left to the children, such as a list.
 */
export default function Screen({
  title,
  large,
  actions,
  footer,
  fixed,
  scrollProps,
  children,
}) {
  const {i18n} = useTranslation();
  const colors = useColors();
  const {top, bottom, left, right} = useSafeAreaInsets();
  const safeArea = {
    paddingTop: top,
    paddingBottom: bottom,
    paddingLeft: left,
    paddingRight: right,
  };
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the home indicator, so its margin is not needed then.
      keyboardVerticalOffset={-bottom}
      style={[s.fill, {backgroundColor: colors.screen}]}>
      <View role="main" lang={i18n.language} style={[s.column, safeArea]}>
        <Header title={title} large={large}>
          {actions}
        </Header>
        {fixed ? (
          <View style={s.fill}>{children}</View>
        ) : (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={s.content}
            {...scrollProps}>
            {children}
          </ScrollView>
        )}
        {footer ? (
          <View style={[s.footer, {borderColor: colors.hairline}]}>
            {footer}
          </View>
        ) : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const s = StyleSheet.create({
  fill: {flex: 1},
  column: {flex: 1, width: '100%', maxWidth: MAX_WIDTH, alignSelf: 'center'},
  content: {flexGrow: 1, gap: GAP, padding: GUTTER, paddingTop: 4},
  footer: {
    gap: 8,
    paddingHorizontal: GUTTER,
    paddingVertical: GAP,
    borderTopWidth: 1,
  },
});

/** For a list that stands in for the scrolling body. */
export const contentStyle = s.content;
