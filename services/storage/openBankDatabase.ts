import { openDatabaseAsync } from 'expo-sqlite';

import { SqliteBankRepository } from './SqliteBankRepository';

const DATABASE_NAME = 'citric.db';

export function createSqliteBankRepository(): SqliteBankRepository {
  return new SqliteBankRepository(() => openDatabaseAsync(DATABASE_NAME));
}
