import { useNavigation } from '@react-navigation/native';
import { useController } from 'react-hook-form';
import { drawingOrder, PICTURE_COUNTS, RATIOS } from '#rules/drawing';
import { useAction } from '@/shared/hooks/useAction';
import { useMembersOnly } from '@/shared/hooks/useMember';
import { useOnline } from '@/shared/hooks/useOnline';
import { useStoredForm } from '@/shared/hooks/useStoredForm';
import { refresh } from '@/shared/lib/queryClient';
import { ROUTES } from '@/shared/lib/routes';
import { orderDrawing } from '../../infrastructure/drawingRepository';

const BLANK = { prompt: '', ratio: RATIOS[0], count: PICTURE_COUNTS[0] };

async function placeOrder({ id, values, forget }) {
  await orderDrawing(id, values);
  forget();
  refresh('library');
}

export function useNewDrawing() {
  const navigation = useNavigation();
  const membersOnly = useMembersOnly();
  const { control, submit } = useStoredForm('new-drawing', drawingOrder, BLANK);
  const ordering = useAction(placeOrder, (result, { id }) => navigation.navigate(ROUTES.drawing, { drawingId: id }));

  return {
    control,
    ratio: useController({ control, name: 'ratio' }).field,
    count: useController({ control, name: 'count' }).field,
    online: useOnline(),
    busy: ordering.busy,
    error: ordering.error,
    generate: membersOnly(() => submit(ordering.run)),
  };
}
