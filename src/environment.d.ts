/** The settings that Expo compiles into a bundle. */
declare namespace NodeJS {
  interface ProcessEnv {
    EXPO_PUBLIC_SERVER_URL?: string;
  }
}
