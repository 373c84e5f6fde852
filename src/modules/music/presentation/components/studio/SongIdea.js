import { useTranslation } from 'react-i18next';
import { SONG_LIMITS, SONG_STYLES, SONG_THEMES } from '#rules/song';
import { ChipChoice, Field, Section, Select } from '@/shared/ui';
import { chooseTheme, setFields } from '../../../domain/draft';

/** The title, theme template and style. */
export function SongIdea({ draft, change, titleRef, titleProblem }) {
  const { t } = useTranslation();
  const themes = [null, ...Object.keys(SONG_THEMES)].map((value) => ({
    value,
    label: t(`studio.themes.${value ?? 'none'}`),
  }));
  const styles = Object.keys(SONG_STYLES).map((value) => ({ value, label: t(`studio.styles.${value}`) }));
  return (
    <>
      <Field
        ref={titleRef}
        label={t('studio.songTitle')}
        placeholder={t('studio.titleExample')}
        limits={SONG_LIMITS.title}
        problem={titleProblem}
        value={draft.title}
        onChangeText={(title) => change(setFields({ title }))}
      />
      <Section label={t('studio.theme')}>
        <ChipChoice
          rail
          label={t('studio.theme')}
          options={themes}
          value={draft.templateId}
          onChange={(templateId) => change(chooseTheme(templateId))}
        />
      </Section>
      <Select
        label={t('studio.style')}
        options={styles}
        value={draft.style}
        onChange={(style) => change(setFields({ style }))}
      />
    </>
  );
}
