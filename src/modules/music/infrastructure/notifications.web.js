// notifications.js for a browser, which can notify only while its tab is open.

let openTapped;

export const askToNotify = async () => globalThis.Notification?.requestPermission();

export async function notify({ title, body, data }) {
  if (globalThis.Notification?.permission !== 'granted') return false;
  try {
    new Notification(title, { body }).onclick = () => {
      window.focus();
      openTapped?.(data);
    };
    return true;
  } catch {
    // Browsers on phones take notifications only from a service worker.
    return false;
  }
}

export function onNotificationTap(open) {
  openTapped = open;
}
