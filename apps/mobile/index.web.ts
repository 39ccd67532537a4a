import 'expo-router/entry';
// After the router, which installs the loader that this wraps.
import './web/sharedChunk';
