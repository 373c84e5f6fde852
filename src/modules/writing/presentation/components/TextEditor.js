import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { WRITING_LIMITS } from '#rules/writing';
import { Field, ScrollBody } from '@/shared/ui';

/** A new version is shown from its start, except a continued one, whose new words are at the end. */
export function TextEditor({ text, working, locked, onType }) {
  const { t } = useTranslation();
  const page = useRef(null);
  const continuing = working === 'continue';

  useEffect(() => {
    if (working && !continuing) page.current?.scrollTo({ y: 0, animated: false });
  }, [continuing, working]);

  return (
    <ScrollBody ref={page} onContentSizeChange={() => continuing && page.current?.scrollToEnd({ animated: false })}>
      <Field
        multiline
        scrollEnabled={false}
        label={t('writing.text')}
        limits={WRITING_LIMITS}
        value={text}
        readOnly={locked || Boolean(working)}
        onChangeText={onType}
        className="min-h-64"
      />
    </ScrollBody>
  );
}
