import type { Connection } from '../backend';
import { createDataSource, type DataSource } from '../queries/dataSource';
import { SHARED_ID } from '../storage/keys';
import { createAccountRegistry, type AccountRegistry } from './accountRegistry';
import { createAuthOperations, type AuthOperations } from './authOperations';
import type { SessionEnvironment } from './environment';
import { createFamilyOperations, type FamilyOperations } from './familyOperations';

export type SessionOperations = AuthOperations & FamilyOperations;

export interface SessionServices {
  registry: AccountRegistry;
  /** Never signed in. It serves data that anyone may read. */
  publicSource: DataSource<Connection>;
  operations: SessionOperations;
}

export function createSessionServices(environment: SessionEnvironment): SessionServices {
  const { config, storage, connectivity } = environment;
  const registry = createAccountRegistry(environment);
  const publicSource = createDataSource({
    ownerId: SHARED_ID,
    rows: storage.rows,
    connectivity,
    openConnection: (backend) => backend.openConnection(config, 'public'),
  });
  const authOperations = createAuthOperations(environment, registry, publicSource);
  const familyOperations = createFamilyOperations(environment, registry, authOperations);
  return { registry, publicSource, operations: { ...authOperations, ...familyOperations } };
}
