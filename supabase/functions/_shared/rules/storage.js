export const SIGNED_URL_SECONDS = 600;

/** Every stored object lives in its member's folder, which is what storage policies and account deletion go by. */
export const objectKey = (member, id) => `${member}/${id}`;
