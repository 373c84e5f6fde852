import { ScrollView, View } from 'react-native';

/** Scrolls what is too wide. It takes the touch itself, since a phone will not scroll while a bubble around it has that. */
export function Sideways({ children }) {
  return (
    <ScrollView horizontal tabIndex={0} className="grow-0">
      <View onStartShouldSetResponder={() => true}>{children}</View>
    </ScrollView>
  );
}
