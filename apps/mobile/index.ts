import 'expo-router/entry';
// The system can start the app with no screen just to run this task, so it is defined here and not in a layout.
import '@/lib/offline/backgroundDelivery';
import { Appearance } from 'react-native';

// The app has no dark look. iOS reads that from app.json; Android would draw its own bars and menus dark.
Appearance.setColorScheme('light');
