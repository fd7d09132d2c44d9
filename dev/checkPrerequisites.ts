import { findChromium } from './prerequisites/findChromium.ts';
import { assertCanCreateDatabases } from './prerequisites/postgres.ts';
import { exitWithError } from './prerequisites/PrerequisiteError.ts';

assertCanCreateDatabases().then(findChromium).catch(exitWithError);
