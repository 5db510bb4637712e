import {useTranslation} from 'react-i18next';
import Button from '../../../shared/components/Button';
import Notice from '../../../shared/components/Notice';

/** A new job's form that was half filled when the app was last closed. */
export default function UnfinishedJob({typed, onContinue}) {
  const {t} = useTranslation();
  const vehicle = [typed.plate, typed.model].join(' ').trim();
  return (
    <Notice message={[t('jobs.unfinished.message'), vehicle].join('\n').trim()}>
      <Button
        kind="link"
        label={t('jobs.unfinished.continue')}
        onPress={onContinue}
      />
    </Notice>
  );
}
