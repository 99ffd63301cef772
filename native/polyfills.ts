// Expo's fetch needs ReadableStream, which only Expo's own CLI adds by itself.
import 'expo/virtual/streams';
// Replaces fetch, before the session wraps it, and React Native's URL, which cannot parse an app address.
import 'expo';
// Hermes has no crypto.getRandomValues.
import 'react-native-get-random-values';
