import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import {useTranslation} from 'react-i18next';
import {StyleSheet, TextInput, View} from 'react-native';
import {STATUSES} from '../../../rules/choices';
import {prepareSearch} from '../../../services/jobList';
import Chip from '../../../shared/components/Chip';
import ChipRow from '../../../shared/components/ChipRow';
import IconButton from '../../../shared/components/IconButton';
import {GUTTER, RADIUS, TARGET} from '../../../shared/constants/layout';
import {useColors} from '../../../shared/context/ThemeContext';

const FILTERS = ['all', 'due', ...STATUSES];

export default function JobFinder({query, filter, onChange}) {
  const {t} = useTranslation();
  const colors = useColors();
  const labelOf = name =>
    t(STATUSES.includes(name) ? `jobs.status.${name}` : `jobs.filters.${name}`);
  return (
    <View style={s.finder}>
      <View
        style={[
          s.box,
          {backgroundColor: colors.card, borderColor: colors.outline},
        ]}>
        <View style={s.icon}>
          <Search size={20} color={colors.quiet} />
        </View>
        <TextInput
          role="searchbox"
          aria-label={t('jobs.search.label')}
          placeholder={t('jobs.search.placeholder')}
          placeholderTextColor={colors.quiet}
          value={query}
          onChangeText={text => onChange({query: text})}
          // If this fails, so does the search itself, and the list says so.
          onFocus={() => prepareSearch().catch(() => {})}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          maxFontSizeMultiplier={2}
          style={[s.input, {color: colors.text}]}
        />
        {query ? (
          <View style={s.clear}>
            <IconButton
              icon={X}
              color="quiet"
              label={t('jobs.search.clear')}
              onPress={() => onChange({query: ''})}
            />
          </View>
        ) : null}
      </View>
      <ChipRow scrolls label={t('jobs.filters.label')}>
        {FILTERS.map(name => (
          <Chip
            key={name}
            label={labelOf(name)}
            selected={name === filter}
            onPress={() => onChange({filter: name})}
          />
        ))}
      </ChipRow>
    </View>
  );
}

const s = StyleSheet.create({
  finder: {gap: 4, paddingHorizontal: GUTTER, paddingTop: 4},
  box: {justifyContent: 'center', borderRadius: RADIUS.pill, borderWidth: 1},
  icon: {position: 'absolute', left: GUTTER, pointerEvents: 'none'},
  input: {
    minHeight: TARGET,
    paddingLeft: 44,
    paddingRight: 40,
    fontSize: 16,
    borderRadius: RADIUS.pill,
  },
  clear: {position: 'absolute', right: 0},
});
