// A browser keeps the field in use in view by itself, so the web needs neither the keyboard library nor Reanimated.
export { Fragment as KeyboardRoot } from 'react';
export { ScrollView as KeyboardScroll, View as AboveKeyboard, View as AvoidKeyboard } from 'react-native';
