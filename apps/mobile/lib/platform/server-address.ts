/** Set when the app is built. Without it a phone build cannot sign in, and says so. */
export const SERVER_ADDRESS: string | undefined = process.env.EXPO_PUBLIC_API_URL || undefined;
