import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import Button from '../../../shared/components/Button';
import SectionTitle from '../../../shared/components/SectionTitle';
import {GAP, GUTTER, MAX_WIDTH} from '../../../shared/constants/layout';
import Page from './Page';

const ALONE_SHARE = 0.7;

export default function FirstPages({plan, signatureXml, onOpen}) {
  const {t} = useTranslation();
  const total = plan.sheets.length;
  const room = Math.min(useWindowDimensions().width, MAX_WIDTH) - 2 * GUTTER;
  const [pages, width] =
    total > 1 ? [[1, 2], (room - GAP) / 2] : [[1], room * ALONE_SHARE];
  return (
    <>
      <SectionTitle
        title={`${t('export.preview')} · ${t('export.pages', {count: total})}`}>
        <Button
          kind="link"
          label={t('export.enlarge')}
          onPress={() => onOpen(1)}
        />
      </SectionTitle>
      <View style={s.pages}>
        {pages.map(page => (
          <Page
            key={page}
            {...{plan, page, width, signatureXml}}
            photoKind="thumbnail"
            label={t('export.pageOf', {page, total})}
            onPress={() => onOpen(page)}
          />
        ))}
      </View>
    </>
  );
}

const s = StyleSheet.create({
  pages: {flexDirection: 'row', justifyContent: 'center', gap: GAP},
});
