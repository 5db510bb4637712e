import {useFormikContext} from 'formik';
import {useTranslation} from 'react-i18next';
import {BODY_COLORS} from '../../../rules/bodyColors';
import {LIMITS} from '../../../rules/limits';
import Chip from '../../../shared/components/Chip';
import ChipRow from '../../../shared/components/ChipRow';
import TextField from '../../../shared/components/form/TextField';
import {Swatch} from './BodyColor';

export default function ColorField() {
  const {t} = useTranslation();
  const {values, setFieldValue} = useFormikContext();
  return (
    <TextField
      name="color"
      label={t('jobs.fields.color')}
      placeholder={t('jobs.placeholders.color')}
      max={LIMITS.name}
      autoCapitalize="words">
      <ChipRow scrolls label={t('jobs.commonColors')}>
        {BODY_COLORS.map(({name, hex}) => {
          const label = t(`jobs.colors.${name}`);
          return (
            <Chip
              key={name}
              label={label}
              selected={values.color === label}
              onPress={() => setFieldValue('color', label)}>
              <Swatch hex={hex} size={20} />
            </Chip>
          );
        })}
      </ChipRow>
    </TextField>
  );
}
