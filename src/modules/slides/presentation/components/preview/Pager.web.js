// Pager.js for a browser, which pages by scroll snapping.
import { useImperativeHandle, useRef } from 'react';
import { ScrollView, View } from 'react-native';

export function Pager({ ref, pages, onPage }) {
  const scroller = useRef(null);
  useImperativeHandle(ref, () => ({
    turnTo: (page) => scroller.current.scrollTo({ x: page * scroller.current.clientWidth, animated: false }),
  }));
  const onScroll = ({ nativeEvent: { contentOffset, layoutMeasurement } }) =>
    layoutMeasurement.width > 0 && onPage(Math.round(contentOffset.x / layoutMeasurement.width));
  return (
    <ScrollView
      ref={scroller}
      horizontal
      tabIndex={0}
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={16}
      onScroll={onScroll}
      contentContainerStyle={{ width: '100%' }}
      className="snap-x snap-mandatory"
    >
      {pages.map((content, index) => (
        <View key={index} className="w-full snap-start snap-always">
          {content}
        </View>
      ))}
    </ScrollView>
  );
}
