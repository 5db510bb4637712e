import {useFormikContext} from 'formik';
import {useTranslation} from 'react-i18next';
import {LIMITS} from '../../../rules/limits';
import Button from '../Button';
import Chip from '../Chip';
import ChipRow from '../ChipRow';
import TextField from './TextField';

const USUAL_TERMS = [0, 6, 12, 36, 60];

const DEFAULT_TERMS_FIELDS = [
  'defaultTermMonths',
  'defaultCoverage',
  'defaultExclusions',
];

/** A warranty's term and wording. `names` are those three fields; `children` follow the term. */
export default function TermsFields({names = DEFAULT_TERMS_FIELDS, children}) {
  const {t} = useTranslation();
  const {values, setValues, setFieldValue} = useFormikContext();
  const [term, coverage, exclusions] = names;
  const fillWithExample = () =>
    setValues({
      ...values,
      [coverage]: t('warranty.example.coverage'),
      [exclusions]: t('warranty.example.exclusions'),
    });
  return (
    <>
      <TextField
        name={term}
        label={t('warranty.termField')}
        required
        inputMode="numeric"
        selectTextOnFocus>
        <ChipRow scrolls label={t('warranty.usualTerms')}>
          {USUAL_TERMS.map(count => (
            <Chip
              key={count}
              label={count ? t('warranty.months', {count}) : t('warranty.none')}
              selected={values[term] === String(count)}
              onPress={() => setFieldValue(term, String(count))}
            />
          ))}
        </ChipRow>
      </TextField>
      {children}
      {!values[coverage] && !values[exclusions] && (
        <Button
          kind="accent"
          label={t('warranty.example.use')}
          onPress={fillWithExample}
        />
      )}
      <TextField
        name={coverage}
        label={t('warranty.coverage')}
        multiline
        max={LIMITS.longText}
      />
      <TextField
        name={exclusions}
        label={t('warranty.exclusions')}
        multiline
        max={LIMITS.longText}
      />
    </>
  );
}
