import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DECK_LIMITS } from '#rules/deck';
import { newId } from '@/shared/lib/ids';
import { Button, Counter, Field, IconButton, Input, Problem, Section, Sheet, Text } from '@/shared/ui';
import { bulletProblem, changed, titleProblem, without } from '../../../domain/outline';
import { ReorderList } from './ReorderList';

function BulletField({ bullet, name, onChangeText, onRemove }) {
  const { t } = useTranslation();
  const problem = bulletProblem(bullet);
  return (
    <View className="flex-1 justify-center gap-1 py-2">
      <Input
        multiline
        label={name}
        value={bullet.text}
        onChangeText={onChangeText}
        invalid={Boolean(problem)}
        className="pr-0"
        end={
          <IconButton
            icon="close"
            size={18}
            tone="faint"
            label={t('slides.deleteNamed', { name })}
            onPress={onRemove}
          />
        }
      />
      <Problem problem={problem} limits={DECK_LIMITS.bullet} />
    </View>
  );
}

function Bullets({ bullets, onChange }) {
  const { t } = useTranslation();
  const { most } = DECK_LIMITS.bullets;
  const renderBullet = (bullet, name) => (
    <BulletField
      bullet={bullet}
      name={name}
      onChangeText={(text) => onChange(changed(bullets, bullet.id, { text }))}
      onRemove={() => onChange(without(bullets, bullet.id))}
    />
  );
  return (
    <Section label={t('slides.bullets')} aside={<Counter count={bullets.length} max={most} />}>
      {bullets.length > 0 && (
        <ReorderList
          items={bullets}
          onChange={onChange}
          nameOf={(number) => t('slides.bullet', { number })}
          renderItem={renderBullet}
        />
      )}
      <Button
        small
        kind="quiet"
        icon="add"
        label={t('slides.addBullet')}
        disabled={bullets.length >= most}
        onPress={() => onChange([...bullets, { id: newId(), text: '' }])}
      />
    </Section>
  );
}

/** Edits the slide that an outline from `useOutline` has open. Each keystroke is kept. */
export function SlideSheet({ outline: { slides, opened, open, change, mayRemove, remove } }) {
  const { t } = useTranslation();
  const close = () => open(undefined);
  return (
    <Sheet title={t('slides.slide', { number: slides.indexOf(opened) + 1 })} onClose={close}>
      <Field
        multiline
        label={t('slides.slideTitle')}
        value={opened.title}
        onChangeText={(title) => change({ title })}
        limits={DECK_LIMITS.title}
        problem={titleProblem(opened)}
      />
      <Bullets bullets={opened.bullets} onChange={(bullets) => change({ bullets })} />
      <View className="flex-row gap-2 pt-2">
        <Button
          kind="danger"
          label={t('slides.deleteSlide')}
          disabled={!mayRemove}
          onPress={remove}
          className="shrink"
        />
        <Button label={t('slides.done')} onPress={close} className="grow" />
      </View>
      {!mayRemove && (
        <Text variant="caption" tone="faint">
          {t('slides.fewest', DECK_LIMITS.pages)}
        </Text>
      )}
    </Sheet>
  );
}
