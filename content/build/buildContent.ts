import { findBlockingProblems } from '../lint/findBlockingProblems';
import { ContentError } from '../source/problem';
import { type AssembledPack, assemblePacks, createCatalog } from './assemblePacks';
import type { CompiledTopic } from './compileTopic';
import { createAssetFiles } from './createAssetFiles';
import { createDistFiles } from './createDistFiles';
import { syncDirectory } from './syncDirectory';

interface OutputDirectories {
  distDirectory: string;
  assetsDirectory: string;
}

/** Builds all packs and the app's assets. An unplayable exercise throws before any output changes. */
export async function buildContent(
  topics: CompiledTopic[],
  { distDirectory, assetsDirectory }: OutputDirectories,
): Promise<AssembledPack[]> {
  const problems = findBlockingProblems(topics);
  if (problems.length > 0) throw new ContentError(problems);
  const packs = assemblePacks(topics);
  const distFiles = await createDistFiles(packs);
  const assetFiles = await createAssetFiles(packs, createCatalog(topics));
  syncDirectory(distDirectory, distFiles);
  syncDirectory(assetsDirectory, assetFiles);
  return packs;
}
