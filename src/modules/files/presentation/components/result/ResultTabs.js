import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { copyText } from '@/shared/lib/shareText';
import { Card, Chip, MindMap, ScrollBody, Tag, Text } from '@/shared/ui';
import { factsOf, KIND_ICONS } from '../../labels';
import { TopTabs } from './TopTabs';

function Copy({ text }) {
  const { t } = useTranslation();
  return <Chip icon="copy-outline" label={t('common.copy')} onPress={() => copyText(text)} />;
}

function Intro({ file }) {
  return (
    <ScrollBody>
      <View className="items-start">
        <Tag icon={KIND_ICONS[file.kind]} label={factsOf(file)} />
      </View>
      <Text selectable>{file.analysis.intro}</Text>
      <Copy text={file.analysis.intro} />
    </ScrollBody>
  );
}

function KeyPoints({ points }) {
  return (
    <ScrollBody>
      <View role="list" className="gap-3">
        {points.map((point, index) => (
          <Card key={index} role="listitem" className="flex-row items-start gap-3 p-3">
            <Tag accent="cyan" label={index + 1} />
            <Text selectable className="flex-1">
              {point}
            </Text>
          </Card>
        ))}
      </View>
      <Copy text={points.map((point, index) => `${index + 1}. ${point}`).join('\n')} />
    </ScrollBody>
  );
}

/** A file's analysis, beside the page of its `original` text or of its `subtitles`. */
export function ResultTabs({ file, firstTab = 'intro', original, subtitles }) {
  const { t } = useTranslation();
  const pages = {
    original,
    intro: <Intro file={file} />,
    mindMap: (
      <ScrollBody tabIndex={0}>
        <MindMap root={file.analysis.mindmap} />
      </ScrollBody>
    ),
    keyPoints: <KeyPoints points={file.analysis.keyPoints} />,
    subtitles,
  };
  const tabs = Object.entries(pages).map(([key, page]) => ({ key, page, label: t(`files.tabs.${key}`) }));
  return <TopTabs tabs={tabs.filter(({ page }) => page)} first={firstTab} />;
}
