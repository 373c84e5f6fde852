import { useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';
import PagerView from 'react-native-pager-view';

/** Fills its parent with one of `pages` at a time, and tells `onPage` which. Its ref has `turnTo(page)`. */
export function Pager({ ref, pages, onPage }) {
  const pager = useRef(null);
  useImperativeHandle(ref, () => ({ turnTo: (page) => pager.current.setPage(page) }));
  return (
    <PagerView ref={pager} style={{ flex: 1 }} onPageSelected={({ nativeEvent }) => onPage(nativeEvent.position)}>
      {pages.map((content, index) => (
        <View key={index} collapsable={false}>
          {content}
        </View>
      ))}
    </PagerView>
  );
}
