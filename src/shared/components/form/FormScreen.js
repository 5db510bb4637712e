import {FormikProvider} from 'formik';
import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {GAP} from '../../constants/layout';
import Button from '../Button';
import Notice from '../Notice';
import Screen from '../Screen';

/** Scrolls to a form's first error, and keeps the field in use clear of the keyboard. */
function useReveal({fields, revealRef}) {
  const scroller = useRef(null);
  const content = useRef(null);
  const viewport = useRef({top: 0, height: Infinity});

  useEffect(() => {
    revealRef.current = ({view}, {onlyIfHidden} = {}) =>
      view.current?.measureLayout(content.current, (_x, y, _width, height) => {
        const {top, height: visible} = viewport.current;
        if (!onlyIfHidden || y < top || y + height + GAP > top + visible) {
          const lowest =
            onlyIfHidden && y >= top ? y + height + GAP - visible : y;
          scroller.current?.scrollTo({y: Math.min(y, lowest)});
        }
      });
  }, [revealRef]);

  function onLayout({nativeEvent}) {
    viewport.current.height = nativeEvent.layout.height;
    const inUse = [...fields.values()].find(({input}) =>
      input.current?.isFocused(),
    );
    if (inUse) {
      revealRef.current(inUse, {onlyIfHidden: true});
    }
  }

  const onScroll = ({nativeEvent}) => {
    viewport.current.top = nativeEvent.contentOffset.y;
  };
  return {
    content,
    scrollProps: {ref: scroller, onLayout, onScroll, scrollEventThrottle: 100},
  };
}

/** `form` comes from useForm, or from useDraftForm, which may have restored unsaved entries. */
export default function FormScreen({
  form,
  saveLabel,
  children,
  ...screenProps
}) {
  const {t} = useTranslation();
  const {content, scrollProps} = useReveal(form);
  return (
    <FormikProvider value={form}>
      <Screen
        scrollProps={scrollProps}
        footer={
          <Button label={saveLabel ?? t('common.save')} onPress={form.submit} />
        }
        {...screenProps}>
        <View ref={content} style={s.fields}>
          {form.isRestored && (
            <Notice message={t('common.draft.restored')}>
              <Button
                kind="link"
                label={t('common.draft.discard')}
                onPress={form.startOver}
              />
            </Notice>
          )}
          {children}
        </View>
      </Screen>
    </FormikProvider>
  );
}

const s = StyleSheet.create({
  fields: {gap: GAP},
});
