import {useDeferredValue} from 'react';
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
  const width = total > 1 ? (room - GAP) / 2 : room * ALONE_SHARE;
  // The screen opens with the first page, and the second follows.
  const hasOpened = useDeferredValue(true, false);
  const pages = total > 1 && hasOpened ? [1, 2] : [1];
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
      <View style={[s.pages, total === 1 && s.alone]}>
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
  pages: {flexDirection: 'row', gap: GAP},
  alone: {justifyContent: 'center'},
});
