import type { components } from './schema.generated';

export type Schemas = components['schemas'];

/** Everything that a teacher sees of one class. */
export type ClassOverview = Schemas['SchoolClass'] & Schemas['ClassProgress'];
export type ClassAssignment = Schemas['AssignmentProgress'];
