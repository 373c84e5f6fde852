import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Sortable from 'react-native-sortables';
import { Card, Icon, IconButton, Text } from '@/shared/ui';
import { moved } from '../../../domain/outline';

function Handle({ name, number }) {
  return (
    <Sortable.Handle>
      <View testID={`handle of ${name}`} className="w-11 flex-1 items-center justify-center web:cursor-grab">
        <Text variant="small" weight="bold" tone="cyan">
          {number}
        </Text>
        <Icon name="reorder-two" size={24} tone="faint" />
      </View>
    </Sortable.Handle>
  );
}

function MoveButtons({ name, index, count, onMove }) {
  const { t } = useTranslation();
  return (
    <View className="justify-center">
      <IconButton
        icon="chevron-up"
        size={20}
        tone="soft"
        label={t('slides.moveUp', { name })}
        disabled={index === 0}
        onPress={() => onMove(index - 1)}
      />
      <IconButton
        icon="chevron-down"
        size={20}
        tone="soft"
        label={t('slides.moveDown', { name })}
        disabled={index === count - 1}
        onPress={() => onMove(index + 1)}
      />
    </View>
  );
}

/** Cards to drag by their handles or move by their buttons. `nameOf(number)` names one, and `renderItem` fills it. */
export function ReorderList({ items, onChange, nameOf, renderItem, scrollableRef }) {
  const renderRow = ({ item, index }) => (
    <Card className="flex-row">
      <Handle name={nameOf(index + 1)} number={index + 1} />
      {renderItem(item, nameOf(index + 1))}
      <MoveButtons
        name={nameOf(index + 1)}
        index={index}
        count={items.length}
        onMove={(to) => onChange(moved(items, index, to))}
      />
    </Card>
  );
  return (
    <GestureHandlerRootView style={{ width: '100%' }}>
      <Sortable.Grid
        customHandle
        data={items}
        renderItem={renderRow}
        onDragEnd={({ fromIndex, toIndex }) => fromIndex !== toIndex && onChange(moved(items, fromIndex, toIndex))}
        rowGap={8}
        overDrag="vertical"
        activeItemScale={1.02}
        // A touch on a handle is always a drag, however quickly it moves off.
        dragActivationDelay={0}
        dragActivationFailOffset={Infinity}
        enableActiveItemSnap={false}
        scrollableRef={scrollableRef}
      />
    </GestureHandlerRootView>
  );
}
