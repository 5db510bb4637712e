import {useFormikContext} from 'formik';
import {useTranslation} from 'react-i18next';
import {formatModelYear, parseModelYear} from '../../../rules/years';
import TextField from '../../../shared/components/form/TextField';

/** Shows how the year was read. It keeps the full keyboard, as an era needs letters. */
export default function YearField() {
  const {t, i18n} = useTranslation();
  const {values, errors} = useFormikContext();
  const year = errors.year ? null : parseModelYear(values.year);
  const reading = year && formatModelYear(year, i18n.language);
  return (
    <TextField
      name="year"
      label={t('jobs.fields.year')}
      placeholder={t('jobs.placeholders.year')}
      hint={reading === values.year ? null : reading}
      keyboardType="numbers-and-punctuation"
      autoCorrect={false}
    />
  );
}
