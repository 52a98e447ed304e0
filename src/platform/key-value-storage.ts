import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStorage } from '@/core/services/key-value-storage';

export const keyValueStorage: KeyValueStorage = AsyncStorage;
