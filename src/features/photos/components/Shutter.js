import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Tappable from '../../../shared/components/Tappable';
import {useColors} from '../../../shared/context/ThemeContext';

export default function Shutter(props) {
  const {t} = useTranslation();
  const {text} = useColors();
  return (
    <Tappable
      aria-label={t('photos.camera.shutter')}
      style={[s.ring, {borderColor: text}]}
      {...props}>
      <View style={[s.disc, {backgroundColor: text}]} />
    </Tappable>
  );
}

const s = StyleSheet.create({
  ring: {width: 84, height: 84, padding: 4, borderRadius: 42, borderWidth: 4},
  disc: {flex: 1, borderRadius: 42},
});
