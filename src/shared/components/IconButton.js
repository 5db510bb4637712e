import {StyleSheet} from 'react-native';
import {useColors} from '../context/ThemeContext';
import Tappable from './Tappable';

export default function IconButton({
  icon: Icon,
  label,
  color = 'text',
  ...props
}) {
  const colors = useColors();
  return (
    <Tappable aria-label={label} style={s.button} {...props}>
      <Icon size={22} color={colors[color]} />
    </Tappable>
  );
}

const s = StyleSheet.create({
  button: {alignItems: 'center', justifyContent: 'center'},
});
