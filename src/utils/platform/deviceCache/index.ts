import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { jsonCache } from './jsonCache';

export const deviceCache = jsonCache(createAsyncStorage('cache'));
