// The input of a TextField on iOS and in browsers.

export { TextInput as default } from 'react-native';
