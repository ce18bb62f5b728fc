// On iOS a Modal can't open over a modal screen, and two that close together leave the app frozen.
export { FullWindowOverlay as Overlay } from 'react-native-screens';
