import {useNavigation} from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {formatLongDate} from '../../../rules/dates';
import Button from '../../../shared/components/Button';
import Card from '../../../shared/components/Card';
import Row from '../../../shared/components/Row';
import SectionTitle from '../../../shared/components/SectionTitle';

// A dealer's stock cars can all share one made-up plate.
const AT_A_TIME = 10;

export default function PlateHistory({jobs}) {
  const {t, i18n} = useTranslation();
  const navigation = useNavigation();
  const [shown, setShown] = useState(AT_A_TIME);
  const describe = ({menuNames, model, warrantyUntil: end}) =>
    [menuNames ?? model, end && t('jobs.history.warrantyUntil', {end})]
      .filter(Boolean)
      .join('\n');
  return (
    jobs.length > 0 && (
      <>
        <SectionTitle title={t('jobs.history.title')} />
        <Card divided>
          {jobs.slice(0, shown).map(job => (
            <Row
              key={job.id}
              icon={job.warrantyUntil ? ShieldCheck : Clock}
              tone={job.warrantyUntil ? 'good' : 'neutral'}
              title={formatLongDate(job.jobDate, i18n.language)}
              detail={describe(job)}
              onPress={() => navigation.push('JobDetail', {jobId: job.id})}
            />
          ))}
          {jobs.length > shown && (
            <Button
              kind="link"
              label={t('jobs.history.more')}
              onPress={() => setShown(shown + AT_A_TIME)}
            />
          )}
        </Card>
      </>
    )
  );
}
