// The real module warns about push tokens as it loads under Jest.
export function setNotificationHandler() {}
