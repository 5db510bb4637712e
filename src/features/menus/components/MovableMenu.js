import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Sortable from 'react-native-sortables';
import AppText from '../../../shared/components/AppText';
import Card from '../../../shared/components/Card';
import IconButton from '../../../shared/components/IconButton';
import {TARGET} from '../../../shared/constants/layout';
import {useColors} from '../../../shared/context/ThemeContext';

/** Dragged by its handle; the arrows do the same for screen readers. */
export default function MovableMenu({name, index, count, onMove}) {
  const {t} = useTranslation();
  const colors = useColors();
  return (
    <Card style={s.menu}>
      <Sortable.Handle>
        <View testID="drag-handle" style={s.handle}>
          <GripVertical size={22} color={colors.quiet} />
        </View>
      </Sortable.Handle>
      <AppText kind="strong" numberOfLines={2} style={s.name}>
        {name}
      </AppText>
      <IconButton
        icon={ArrowUp}
        label={t('menus.moveUp', {name})}
        disabled={index === 0}
        onPress={() => onMove(index - 1)}
      />
      <IconButton
        icon={ArrowDown}
        label={t('menus.moveDown', {name})}
        disabled={index === count - 1}
        onPress={() => onMove(index + 1)}
      />
    </Card>
  );
}

const s = StyleSheet.create({
  menu: {flexDirection: 'row', alignItems: 'center', gap: 0, padding: 4},
  handle: {
    width: TARGET,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
  },
  name: {flex: 1},
});
