import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SECTIONS, SONG_LIMITS } from '#rules/song';
import { Chip, ChipRow, Menu, Section } from '@/shared/ui';
import { addSection, bringBackPrevious, editSection, replaceLyrics } from '../../../domain/draft';
import { SectionEditor } from './SectionEditor';
import { UploadSheet } from './UploadSheet';
import { WriterState } from './WriterState';

function LyricSources({ canBringBack, change, writer }) {
  const { t } = useTranslation();
  const [uploading, setUploading] = useState(false);

  function take(lyrics) {
    change(replaceLyrics(lyrics));
    setUploading(false);
  }

  return (
    <>
      <ChipRow>
        <Chip
          accent="violet"
          icon="sparkles"
          label={t('studio.write')}
          disabled={writer.disabled || writer.busy}
          onPress={writer.run}
        />
        <Chip icon="push-outline" label={t('studio.upload')} onPress={() => setUploading(true)} />
        {canBringBack && (
          <Chip icon="arrow-undo" label={t('studio.bringBack')} onPress={() => change(bringBackPrevious)} />
        )}
      </ChipRow>
      <WriterState writer={writer} />
      {uploading && <UploadSheet onLyrics={take} onClose={() => setUploading(false)} />}
    </>
  );
}

export function LyricsEditor({ draft: { lyrics, previous }, change, writer }) {
  const { t } = useTranslation();
  // While the menu of kinds is open, `editFor(kind)` is the edit that a choice makes.
  const [choosing, setChoosing] = useState();

  function nameOf(part) {
    const alike = lyrics.filter(({ section }) => section === part.section);
    const kind = t(`studio.sections.${part.section}`);
    return alike.length > 1 ? t('studio.numbered', { kind, number: alike.indexOf(part) + 1 }) : kind;
  }

  return (
    <Section label={t('studio.lyrics')}>
      <LyricSources canBringBack={Boolean(previous)} change={change} writer={writer} />
      {lyrics.map((part) => (
        <SectionEditor
          key={part.key}
          name={nameOf(part)}
          part={part}
          change={change}
          writer={writer}
          onRename={() => setChoosing({ editFor: (section) => editSection(part.key, { section }) })}
        />
      ))}
      {lyrics.length < SONG_LIMITS.lyrics.most && (
        <Chip icon="add" label={t('studio.addSection')} onPress={() => setChoosing({ editFor: addSection })} />
      )}
      <Menu
        title={t('studio.kind')}
        visible={Boolean(choosing)}
        onClose={() => setChoosing(undefined)}
        actions={SECTIONS.map((section) => ({
          label: t(`studio.sections.${section}`),
          onPress: () => change(choosing?.editFor(section)),
        }))}
      />
    </Section>
  );
}
