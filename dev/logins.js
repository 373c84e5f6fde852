/** Made by `npm start` in the local Supabase only. Tests give the same password to the members that they create. */
export const DEV_LOGIN = { email: 'dev@castlark.test', password: 'lark-dev-2027' };
