import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { sectionText, SONG_LIMITS } from '#rules/song';
import { problemWith } from '#rules/text';
import { Icon, IconButton, Input, Problem, Text, Touch } from '@/shared/ui';
import { editSection, removeSection } from '../../../domain/draft';
import { WriterState } from './WriterState';

/** One section, under a `name` such as "Verse 2". */
export function SectionEditor({ name, part: { key, text }, change, writer, onRename }) {
  const { t } = useTranslation();
  const problem = problemWith(sectionText, text);
  return (
    <View className="gap-1">
      <View className="flex-row items-center">
        <Touch
          aria-label={t('studio.changeKind', { name })}
          onPress={onRename}
          className="min-h-11 flex-1 flex-row items-center gap-1"
        >
          <Text variant="small" weight="semibold" tone="lilac">
            {name}
          </Text>
          <Icon name="chevron-down" size={14} tone="lilac" />
        </Touch>
        <IconButton
          icon="refresh"
          size={20}
          tone="lilac"
          label={t('studio.regenerate', { name })}
          disabled={writer.disabled || writer.busy}
          onPress={() => writer.run(key)}
        />
        <IconButton
          icon="trash-outline"
          size={20}
          tone="soft"
          label={t('studio.remove', { name })}
          onPress={() => change(removeSection(key))}
        />
      </View>
      <Input
        multiline
        label={name}
        placeholder={t('studio.sectionHint')}
        invalid={Boolean(problem)}
        value={text}
        onChangeText={(typed) => change(editSection(key, { text: typed }))}
        className="min-h-[68px]"
      />
      <Problem problem={problem} limits={SONG_LIMITS.section} />
      <WriterState writer={writer} sectionKey={key} />
    </View>
  );
}
