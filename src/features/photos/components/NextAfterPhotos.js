import {useNavigation} from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Signature from 'lucide-react-native/icons/signature';
import {useTranslation} from 'react-i18next';
import {nextStep} from '../../../rules/jobFile';
import {requireRoomForMenu} from '../../../services/menus';
import Card from '../../../shared/components/Card';
import Row from '../../../shared/components/Row';

/** The ways on from a menu's photos that spare a trip back to the job. */
export default function NextAfterPhotos({jobFile}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const jobId = jobFile.job.id;

  function addMenu() {
    requireRoomForMenu(jobFile.menus);
    navigation.replace('MenuEdit', {jobId});
  }

  return (
    <Card divided>
      {nextStep(jobFile).step === 'handOver' && (
        <Row
          icon={Signature}
          title={t('jobs.next.handOver')}
          onPress={() =>
            navigation.replace('Signature', {jobId, handOver: true})
          }
        />
      )}
      <Row icon={Plus} title={t('menus.addAnother')} onPress={addMenu} />
    </Card>
  );
}
