export {default as buildVariables} from 'react-native-config';
