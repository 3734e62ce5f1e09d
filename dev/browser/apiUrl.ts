declare const process: {env: {EXPO_PUBLIC_API_URL?: string}};

/** A browser test names its own server; `npm run dev` names the one that it started. */
export const apiUrl =
  sessionStorage.getItem('bench.apiUrl') ?? process.env.EXPO_PUBLIC_API_URL ?? location.origin;
