import {useEffect} from 'react';
import RecoveryScreen from '../features/settings/RecoveryScreen';
import {tidyAfterLaunch} from '../services/startup';
import {startApp, useBusinessStore} from '../store/businessStore';
import AppNavigator from './AppNavigator';

const TIDY_AFTER_MS = 2000;

/** Opens the records, then shows the app or what is wrong with them. */
export default function Launcher() {
  const records = useBusinessStore(state => state.records);

  useEffect(() => {
    startApp();
  }, []);

  useEffect(() => {
    if (records === 'ready') {
      // What isn't tidied now is tried again at the next launch.
      const timer = setTimeout(
        () => tidyAfterLaunch().catch(() => {}),
        TIDY_AFTER_MS,
      );
      return () => clearTimeout(timer);
    }
  }, [records]);

  if (records === 'opening') {
    return null;
  }
  return records === 'ready' ? (
    <AppNavigator />
  ) : (
    <RecoveryScreen problem={records} />
  );
}
