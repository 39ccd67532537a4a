import 'expo-router/entry';
// The system can start the app with no screen just to run this task, so it is defined here and not in a layout.
import '@/lib/offline/backgroundDelivery';
