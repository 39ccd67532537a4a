// All of React Native that the router's core uses. Its own `require` would bring in the whole library.
export { I18nManager, Platform, StyleSheet, Text, useColorScheme, View } from 'react-native';
