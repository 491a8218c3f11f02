import { Platform, type Role } from 'react-native';

/** React Native gives `tab` no iOS trait, so VoiceOver would not announce it as a control. */
export const TAB_ROLE: Role = Platform.OS === 'ios' ? 'button' : 'tab';
