import { useQuery } from '@tanstack/react-query';
import { useAction } from '@/shared/hooks/useAction';
import { polledWhile } from '@/shared/lib/jobs';
import { KEPT_OFFLINE, refresh } from '@/shared/lib/queryClient';
import { drawMissingPictures, fetchDrawing } from '../../infrastructure/drawingRepository';

export function useDrawing(drawingId) {
  const query = useQuery({
    queryKey: ['drawings', drawingId],
    queryFn: () => fetchDrawing(drawingId),
    meta: KEPT_OFFLINE,
    ...polledWhile(({ status }) => status === 'generating'),
  });
  const retrying = useAction(async () => {
    await drawMissingPictures(drawingId);
    await refresh('drawings', 'library');
  });

  const drawing = query.data;
  const job = drawing && {
    status: retrying.busy ? 'generating' : drawing.status,
    error: retrying.error ?? drawing.error,
    progress: drawing.progress,
  };
  return { query, drawing, job, retry: retrying.run };
}
