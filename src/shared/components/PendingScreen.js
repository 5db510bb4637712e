import CircleAlert from 'lucide-react-native/icons/circle-alert';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {useColors} from '../context/ThemeContext';
import {useElapsed} from '../hooks/useElapsed';
import Button from './Button';
import EmptyState from './EmptyState';
import Screen from './Screen';

// Most data arrives sooner, and a spinner would only flash and delay it.
const BLINK_MS = 250;

/** What shows in place of data that is loading (undefined), gone (null) or failed. */
export function Pending({data, error, reload}) {
  const {t} = useTranslation();
  const colors = useColors();
  if (error) {
    return (
      <EmptyState
        icon={CircleAlert}
        tone="danger"
        title={t('common.errors.load')}>
        <Button label={t('common.retry')} onPress={reload} />
      </EmptyState>
    );
  }
  return data === undefined ? (
    <ActivityIndicator
      aria-label={t('common.loading')}
      color={colors.accent}
      style={s.spinner}
    />
  ) : (
    <EmptyState
      icon={CircleAlert}
      tone="neutral"
      title={t('common.errors.gone')}
    />
  );
}

export default function PendingScreen({title, loaded}) {
  return (
    useElapsed(BLINK_MS) && (
      <Screen title={title}>
        <Pending {...loaded} />
      </Screen>
    )
  );
}

const s = StyleSheet.create({
  spinner: {flexGrow: 1},
});
