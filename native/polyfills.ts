// Hermes has no crypto.getRandomValues, and React Native's URL cannot parse an app address.
import 'react-native-get-random-values';
import 'react-native-url-polyfill/auto';
