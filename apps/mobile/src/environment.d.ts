declare namespace NodeJS {
  interface ProcessEnv {
    /** The base URL of the Portico API. Expo inlines it when it bundles the app. */
    EXPO_PUBLIC_API_URL?: string;
  }
}
