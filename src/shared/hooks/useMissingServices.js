import { useQuery } from '@tanstack/react-query';
import { callFunction } from '../lib/functions';

/** Returns `isMissing(service)`: whether the backend is known to have no such outside server set up. */
export function useMissingServices() {
  const { data } = useQuery({ queryKey: ['services'], queryFn: () => callFunction('services'), staleTime: 300_000 });
  return (service) => data?.[service] === false;
}
