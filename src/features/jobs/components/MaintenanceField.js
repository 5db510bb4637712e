import {useFormikContext} from 'formik';
import {useTranslation} from 'react-i18next';
import {monthsAfter} from '../../../rules/dates';
import Chip from '../../../shared/components/Chip';
import ChipRow from '../../../shared/components/ChipRow';
import DateField from '../../../shared/components/form/DateField';

const INTERVALS = [3, 6, 12];
const NAME = 'nextMaintenanceDate';

export default function MaintenanceField() {
  const {t} = useTranslation();
  const {values, setFieldValue} = useFormikContext();
  return (
    <DateField
      name={NAME}
      label={t('jobs.fields.nextMaintenanceDate')}
      startAt={values.jobDate}>
      <ChipRow scrolls label={t('jobs.afterJobDate')}>
        {INTERVALS.map(months => {
          const date = monthsAfter(values.jobDate, months);
          return (
            <Chip
              key={months}
              label={t('jobs.plusMonths', {months})}
              selected={values[NAME] === date}
              onPress={() => setFieldValue(NAME, date)}
            />
          );
        })}
      </ChipRow>
    </DateField>
  );
}
