import { onlineManager } from '@tanstack/react-query';

/** The query cache follows a browser's own events, but assumes that it starts online. */
export function watchConnectivity() {
  onlineManager.setOnline(navigator.onLine);
}
