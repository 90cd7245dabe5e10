export { Path } from 'react-native-svg';
