import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { App } from 'expo-router/build/qualified-entry';
// After Expo, which installs the loader that this wraps.
import './sharedChunk';
import './doubleTaps';

// The router's own entry renders in a transition, which pauses for every frame and starts over at each store update.
registerRootComponent(App);
