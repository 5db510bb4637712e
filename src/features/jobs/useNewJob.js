import {useNavigation} from '@react-navigation/native';
import {canCreateJob} from '../../rules/limits';
import {useBusinessStore} from '../../store/businessStore';

/** Opens a new job's form, or Upgrade at the free limit. `copyOf` is a job to start from. */
export function useNewJob() {
  const navigation = useNavigation();
  return copyOf =>
    canCreateJob(useBusinessStore.getState())
      ? navigation.navigate('JobEdit', {copyOf})
      : navigation.navigate('Upgrade', {isAtLimit: true});
}
