import {createAsyncStorage} from '@react-native-async-storage/async-storage';

/** A named instance's `setMany` is atomic on both platforms; the default export's is not on iOS. */
export const databases = {openDatabase: name => createAsyncStorage(name)};
