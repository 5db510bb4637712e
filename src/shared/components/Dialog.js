import {
  KeyboardAvoidingView,
  Modal,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {GAP, GUTTER} from '../constants/layout';
import {useColors} from '../context/ThemeContext';
import {i18n} from '../i18n/i18n';
import AppText from './AppText';
import IconTile from './IconTile';

/** It has no animation: iOS can't open a share sheet or picker while a modal is closing. */
export default function Dialog({
  icon,
  tone,
  title,
  message,
  onClose,
  children,
}) {
  const colors = useColors();
  const {top, bottom} = useSafeAreaInsets();
  const clear = {paddingTop: top + GUTTER, paddingBottom: bottom + GUTTER};
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[s.scrim, {backgroundColor: colors.scrim}]}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[s.centre, clear]}>
          <View
            lang={i18n.language}
            style={[s.card, {backgroundColor: colors.card}]}>
            <View style={s.top}>
              {icon && <IconTile icon={icon} tone={tone} size={56} />}
              <AppText role="heading" kind="title" centered>
                {title}
              </AppText>
            </View>
            {message ? (
              <AppText color="quiet" centered>
                {message}
              </AppText>
            ) : null}
            {children}
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const s = StyleSheet.create({
  scrim: {flex: 1},
  centre: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: GUTTER,
  },
  card: {width: '100%', maxWidth: 380, padding: 20, gap: GAP, borderRadius: 24},
  top: {alignItems: 'center', gap: GAP},
});
