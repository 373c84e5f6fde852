import { Modal, View } from 'react-native';
import { create } from 'zustand';
import { Button, Card, Text } from '@/shared/ui';

const useQuestion = create(() => ({ answer: undefined }));

/** Shows the sheet, and resolves to what was chosen: `purchase`, `cancel` or `error`. */
export const askOutcome = () =>
  new Promise((answer) => useQuestion.setState({ answer })).finally(() => useQuestion.setState({ answer: undefined }));

/** Stands where a store's payment sheet would be. */
export function StoreSheet() {
  const { answer } = useQuestion();
  if (!answer) return null;
  return (
    <Modal transparent aria-label="Sample store" onRequestClose={() => answer('cancel')}>
      <View className="flex-1 justify-center bg-black/70 p-6">
        <Card className="w-full max-w-column gap-3 self-center p-5">
          <Text role="heading" variant="bar">
            Sample store
          </Text>
          <Text tone="soft">This is the development stand-in, and nothing is charged. Choose what happens.</Text>
          <Button label="Complete the purchase" onPress={() => answer('purchase')} />
          <Button kind="danger" label="Fail with an error" onPress={() => answer('error')} />
          <Button kind="quiet" label="Cancel" onPress={() => answer('cancel')} />
        </Card>
      </View>
    </Modal>
  );
}
