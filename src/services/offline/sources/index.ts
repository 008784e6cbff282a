import type { OfflineSource } from '../sourceDefinition';
import { attendanceSources } from './attendanceSources';
import { billingSources } from './billingSources';
import { settingsSources } from './settingsSources';
import { ticketSources } from './ticketSources';

/** Increase this when the data of a source changes shape. The stored cache is then discarded. */
export const OFFLINE_CACHE_VERSION = 1;

const SOURCES = { ...attendanceSources, ...billingSources, ...settingsSources, ...ticketSources };

export type SourceName = keyof typeof SOURCES;
export type SourceData<Name extends SourceName> = Awaited<
  ReturnType<(typeof SOURCES)[Name]['fetch']>
>;

export const SOURCE_NAMES = Object.keys(SOURCES) as SourceName[];

export function getSource(name: SourceName): OfflineSource<unknown> {
  return SOURCES[name];
}
