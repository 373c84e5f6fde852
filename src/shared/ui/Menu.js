import { useRef } from 'react';
import { Platform, View } from 'react-native';
import { ActionRow } from './ListRow';
import { Sheet } from './Sheet';

/** A sheet of `actions` (`{icon, label, onPress, danger?}`; false ones are left out). Keep it mounted and set `visible`. */
export function Menu({ actions, onClose, ...sheet }) {
  const chosen = useRef(undefined);

  function runChosen() {
    const action = chosen.current;
    chosen.current = undefined;
    action?.();
  }

  function choose(action) {
    chosen.current = action;
    onClose();
    // iOS cannot open a picker or another sheet until this one has gone; a browser can only do so during the tap.
    if (Platform.OS !== 'ios') runChosen();
  }

  return (
    <Sheet {...sheet} onClose={onClose} onDismiss={runChosen}>
      <View>
        {actions.filter(Boolean).map(({ onPress, ...action }) => (
          <ActionRow key={action.label} {...action} onPress={() => choose(onPress)} />
        ))}
      </View>
    </Sheet>
  );
}
