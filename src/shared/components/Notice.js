import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {StyleSheet, View} from 'react-native';
import {RADIUS} from '../constants/layout';
import {useColors} from '../context/ThemeContext';
import AppText from './AppText';

const ICONS = {good: CircleCheck, caution: TriangleAlert, danger: CircleAlert};

/** A tinted message. `children` are links that act on it. */
export default function Notice({
  message,
  tone = 'accent',
  children,
  style,
  ...props
}) {
  const {fill, text} = useColors().tones[tone];
  const Icon = ICONS[tone] ?? Info;
  return (
    <View style={[s.notice, {backgroundColor: fill}, style]} {...props}>
      <Icon size={20} color={text} />
      <View style={s.body}>
        <AppText kind="small" tone={tone}>
          {message}
        </AppText>
        {children && <View style={s.links}>{children}</View>}
      </View>
    </View>
  );
}

const s = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: 10,
    padding: 12,
    borderRadius: RADIUS.input,
  },
  body: {flex: 1},
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 12,
    marginLeft: -4,
    marginTop: -6,
    marginBottom: -12,
  },
});
