/** Set when the app is built. Otherwise the API is the server that served the page. */
export const SERVER_ADDRESS: string | undefined = process.env.EXPO_PUBLIC_API_URL || location.origin;
