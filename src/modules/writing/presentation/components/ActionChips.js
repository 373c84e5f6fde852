import { useTranslation } from 'react-i18next';
import { WRITING_ACTIONS } from '#rules/writing';
import { useKeyboardState } from '@/shared/lib/keyboard';
import { Chip, ChipRow, Rail } from '@/shared/ui';

/** All five are in view, except that above a keyboard they make room for the text. */
export function ActionChips({ disabled, onAct }) {
  const { t } = useTranslation();
  const Row = useKeyboardState((keyboard) => keyboard.isVisible) ? Rail : ChipRow;
  return (
    <Row role="group" aria-label={t('writing.actionsLabel')}>
      {WRITING_ACTIONS.map((action) => (
        <Chip
          key={action}
          accent="violet"
          label={t(`writing.actions.${action}.label`)}
          disabled={disabled}
          onPress={() => onAct(action)}
        />
      ))}
    </Row>
  );
}
