/** The server that a build starts with. Without one, the sign-in screen asks for the address. */
export const DEFAULT_SERVER_ADDRESS: string = process.env.EXPO_PUBLIC_SERVER_ADDRESS ?? '';
